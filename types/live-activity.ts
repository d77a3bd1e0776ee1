import type { Instant } from './time';

/** `scheduled` means that iOS can also start one later, which it can from iOS 26. */
export type ActivitySupport = 'off' | 'immediate' | 'scheduled';

export interface ActivityContent {
  kind: 'reminder' | 'focus';
  title: string;
  /** The due time, snooze end or focus end. From then on it reads overdue or finished. */
  staleAt: Instant;
  /** What an overdue reminder counts up from, or when the focus session started. */
  since: Instant;
  /** Set while a focus session is paused. */
  pausedSecondsLeft: number | null;
  /** Whether apps are shielded while the reminder is overdue or the session is running. */
  blocksApps: boolean;
  url: string;
}

export interface ActivitySlot {
  /** An occurrence or a focus session. */
  sourceId: string;
  /** Set only while it is waiting for iOS to start it. */
  startsAt: Instant | null;
}

export interface PlannedActivity extends ActivitySlot {
  content: ActivityContent;
}
