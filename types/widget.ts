import type { Moment } from './time';

export interface WidgetReminder {
  title: string;
  /** The due time, or the snooze's end. */
  overdueFrom: Moment;
  /** What an overdue reminder counts up from. */
  dueAt: Moment;
  url: string;
}

export interface WidgetRow {
  /** A position in the snapshot's `reminders`. */
  index: number;
  state: 'scheduled' | 'overdue' | 'snoozed';
}

export interface WidgetEntry {
  startsAt: Moment;
  /** "3", or "40+" on the last entry when more come due after it. Null when none are overdue. */
  overdueBadge: string | null;
  /** At most three, most urgent first. */
  rows: WidgetRow[];
}

/** `widget.json` in the app group: a ready-made timeline, so that Swift decides no order. */
export interface WidgetSnapshot {
  version: 1;
  reminders: WidgetReminder[];
  /** Never empty. The first starts when the snapshot was written, the rest at each change. */
  entries: WidgetEntry[];
}
