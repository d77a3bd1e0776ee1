import { lightFormat } from 'date-fns/lightFormat';
import type { TimeOfDay, WallTime } from '@/types/time';

/**
 * The moment that a wall time names in the phone's zone. `Date` moves a time in the spring gap to
 * after the gap, and takes the first of a doubled time.
 */
export function fromWallTime(time: WallTime): Date {
  return new Date(time);
}

export function toWallTime(time: Date): WallTime {
  return lightFormat(time, "yyyy-MM-dd'T'HH:mm");
}

export function timeOfDayOf(time: WallTime): TimeOfDay {
  return time.slice('yyyy-MM-ddT'.length);
}

export function wallTimeOn(day: Date, timeOfDay: TimeOfDay): WallTime {
  return `${lightFormat(day, 'yyyy-MM-dd')}T${timeOfDay}`;
}

/** A wall time's calendar day, held at noon, where no clock change can tip it into another. */
export function dayOf(time: WallTime): Date {
  return fromWallTime(`${time.slice(0, 'yyyy-MM-dd'.length)}T12:00`);
}

/** Rounds down as iOS does. `startOfSecond` would jump back an hour within a doubled one. */
export function toWholeSecond(time: Date): Date {
  return new Date(time.getTime() - time.getUTCMilliseconds());
}

/** For pickers and formatting. No zone changes its clocks on this day, so every time exists. */
export function fromTimeOfDay(timeOfDay: TimeOfDay): Date {
  return fromWallTime(`2026-01-15T${timeOfDay}`);
}
