import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';
import type { Alert, AlertPeriod } from '@/types/alert';

const PERIOD_MS: Record<AlertPeriod, number> = {
  hour: millisecondsInHour,
  day: millisecondsInDay,
  week: millisecondsInWeek,
  once: Infinity,
};
const REPEATS: AlertPeriod[] = ['hour', 'day', 'week'];

/**
 * iOS fires a repeat at its next match on the wall clock, whatever its start date. So an alert takes
 * the shortest period that reaches it from now: a shorter one would ring early.
 */
export function alertAt(at: Date, now: Date): Alert {
  const wait = Math.max(at.getTime() - now.getTime(), wallClockMs(at) - wallClockMs(now));
  return { at, period: REPEATS.find((period) => wait <= PERIOD_MS[period]) ?? 'once' };
}

/** When clocks go back, a trigger that names the hour also matches the doubled hour's first pass. */
export function wouldRingEarly({ at, period }: Alert): boolean {
  if (period === 'hour') return false;
  const firstPass = new Date(at);
  // Setting a field makes `Date` look the wall time up again, and it takes the first match.
  firstPass.setMinutes(at.getMinutes());
  return firstPass.getTime() < at.getTime();
}

/** Whether `alert` rings at every moment at which `other` would. */
export function covers(alert: Alert, other: Alert): boolean {
  const period = PERIOD_MS[alert.period];
  if (period > PERIOD_MS[other.period] || alert.at.getTime() > other.at.getTime()) return false;
  return (wallClockMs(other.at) - wallClockMs(alert.at)) % period === 0;
}

/** What the wall clock reads, as a number that can be subtracted. */
export function wallClockMs(time: Date): number {
  return time.getTime() - time.getTimezoneOffset() * millisecondsInMinute;
}
