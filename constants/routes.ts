export function reminderRoute(reminderId: string): string {
  return `/reminder/${encodeURIComponent(reminderId)}`;
}

export function proofRoute(occurrenceId: string): string {
  return `/proof/${encodeURIComponent(occurrenceId)}`;
}

export const FOCUS_ROUTE = '/focus';

/** The link that opens a route from a widget or a Live Activity. */
export function deepLinkTo(route: string): string {
  return `dogged:/${route}`;
}

export function photoRoute(proofId: string): string {
  return `/photo/${encodeURIComponent(proofId)}`;
}
