import type { Instant, Moment } from './time';

export interface HoldTerms {
  kind: 'reminder' | 'focus';
  /** Shown on the shield. */
  title: string;
  startsAt: Moment;
  /** An overdue reminder's hold has no end. */
  endsAt: Instant | null;
  /** Keeps the phone on automatic time, so that a strict session cannot be wound forward. */
  locksClock: boolean;
}

/** One reason to shield an app set. It is active from its start until, but not at, its end. */
export interface Hold extends HoldTerms {
  /** An occurrence or a focus session. */
  sourceId: string;
  selectionToken: string;
}

/** `holds.json` in the app group. */
export interface HoldsFile {
  version: 1;
  holds: Hold[];
}

/** A Device Activity interval. iOS wakes the monitor at both of its ends. */
export interface WakeUp {
  name: string;
  /** Both ends are wall times, or both are instants. */
  startsAt: Moment;
  endsAt: Moment;
}
