import type { Moment } from './time';

/** How often iOS repeats an alert by itself. */
export type AlertPeriod = 'hour' | 'day' | 'week' | 'once';

export interface Alert {
  /** Its first ring. */
  at: Date;
  period: AlertPeriod;
}

/** Evenly spaced alerts with one period. */
export interface AlertRun {
  startAt: Date;
  intervalMin: number;
  count: number;
  period: AlertPeriod;
}

export interface AlertText {
  title: string;
  body: string;
  revision: number;
  /** Sets the icon's badge to 1. */
  marksIcon: boolean;
  /** Null on the alert that ends a focus session. The widget's top-up reads `overdueFrom`. */
  reminder: { id: string; overdueFrom: Moment } | null;
}

/** What the user did with a notification. */
export type AlertResponse =
  | { action: 'open' | 'done' | 'snooze'; reminderId: string; occurrenceId: string }
  | { action: 'openFocus' };
