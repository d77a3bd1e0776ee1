export function reminderRoute(reminderId: string): string {
  return `/reminder/${encodeURIComponent(reminderId)}`;
}

export function proofRoute(occurrenceId: string): string {
  return `/proof/${encodeURIComponent(occurrenceId)}`;
}
