/** What the user did with a notification. */
export type AlertResponse =
  | { action: 'open' | 'done' | 'snooze'; reminderId: string; occurrenceId: string }
  | { action: 'openFocus' };
