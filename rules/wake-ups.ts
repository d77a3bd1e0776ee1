import { addMinutes } from 'date-fns/addMinutes';
import { MAX_WAKE_UPS } from '@/constants/limits';
import type { Hold, WakeUp } from '@/types/blocking';
import type { Moment } from '@/types/time';
import { toWallTime } from './time';
import { soonestFirst } from './urgency';

/** iOS calls back only while the phone is in use, so this interval outlasts any idle spell. */
const LONG_MIN = 6 * 24 * 60;
/** Just over the shortest interval that iOS accepts. */
const SHORT_MIN = 16;

/** Two chances for each future start or end: an interval that starts then, and one that ends then. */
export function planWakeUps(holds: Hold[], now: Date): WakeUp[] {
  const ends = holds.flatMap(({ endsAt }) => endsAt ?? []);
  const starts = soonestFirst(
    holds.map(({ startsAt }) => startsAt),
    (moment) => new Date(moment),
  );
  // An end goes first whatever its time: without a place, its block would stick.
  const moments = [...new Set([...ends, ...starts])].filter((moment) => new Date(moment) > now);

  const long = moments.map((moment) => interval(moment, 0, LONG_MIN));
  const short = moments.map((moment) => interval(moment, -SHORT_MIN, 0));
  return [...long, ...short].slice(0, MAX_WAKE_UPS);
}

function interval(moment: Moment, fromMin: number, toMin: number): WakeUp {
  const startsAt = shift(moment, fromMin);
  const endsAt = shift(moment, toMin);
  return { name: `${startsAt}/${endsAt}`, startsAt, endsAt };
}

/** Keeps a due time free of any zone, and moves one in the spring gap to a time that exists. */
function shift(moment: Moment, minutes: number): Moment {
  const time = addMinutes(new Date(moment), minutes);
  return moment.endsWith('Z') ? time.toISOString() : toWallTime(time);
}
