import type { Instant, WallTime } from './time';

export type RepeatRule =
  | { kind: 'daily' }
  | { kind: 'weekdays' }
  /** Day 0 is Sunday. */
  | { kind: 'weekly'; daysOfWeek: number[] }
  | { kind: 'everyN'; everyN: number };

/** What reminders and templates have in common. */
export interface ReminderOptions {
  title: string;
  notes: string;
  repeatRule: RepeatRule | null;
  alertIntervalMin: number;
  blockAppSetId: string | null;
  requireProof: boolean;
  allowLibraryProof: boolean;
  liveActivity: boolean;
}

/** What the user fills in. */
export interface ReminderFields extends ReminderOptions {
  dueAt: WallTime;
}

export type Schedule = Pick<ReminderFields, 'dueAt' | 'repeatRule'>;

export interface Reminder extends ReminderFields {
  id: string;
  templateId: string | null;
  /** Goes up with every edit, so alerts that carry old text can be told apart. */
  revision: number;
  createdAt: Instant;
  updatedAt: Instant;
  deletedAt: Instant | null;
}

export type OccurrenceState = 'scheduled' | 'overdue' | 'snoozed' | 'completed' | 'skipped';

export interface Occurrence {
  id: string;
  reminderId: string;
  dueAt: WallTime;
  state: OccurrenceState;
  snoozedUntil: Instant | null;
  completedAt: Instant | null;
  /** Fixed on completion, because the due time moves with the phone's zone. Negative if early. */
  lateMin: number | null;
  /** When it entered History: on completion, or on being skipped after it came due. */
  loggedAt: Instant | null;
  notificationIds: string[];
  proofId: string | null;
  alertCount: number;
}

/** A reminder that still has something to do. */
export interface OpenReminder {
  reminder: Reminder;
  /** The earliest open occurrence: the one that the user sees, hears and completes. */
  current: Occurrence;
  /** A repeat's following occurrence, once the current one has come due. */
  next: Occurrence | null;
}
