import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { RepeatRule, Schedule } from '@/types/reminder';
import type { WallTime } from '@/types/time';
import { dayOf, fromWallTime, timeOfDayOf, wallTimeOn } from './time';

/** The first time later than `after` at which a repeat that begins at `start` is due. */
export function nextDueTime(rule: RepeatRule, start: WallTime, after: Date): WallTime {
  const firstDay = dayOf(start);
  // Look from the day before: a spring gap at midnight pushes its due time into the next day.
  const firstOffset = Math.max(0, differenceInCalendarDays(after, firstDay) - 1);

  for (let offset = firstOffset; ; offset++) {
    if (!repeatsOn(rule, firstDay, offset)) continue;
    const dueAt = wallTimeOn(addDays(firstDay, offset), timeOfDayOf(start));
    if (fromWallTime(dueAt) > after) return dueAt;
  }
}

/** A reminder's repeats later than `after`, up to and including `until`. */
export function repeatsBetween({ repeatRule, dueAt }: Schedule, after: Date, until: Date): Date[] {
  if (!repeatRule) return [];
  const times: Date[] = [];
  let time = fromWallTime(nextDueTime(repeatRule, dueAt, after));
  while (time <= until) {
    times.push(time);
    time = fromWallTime(nextDueTime(repeatRule, dueAt, time));
  }
  return times;
}

export function weekdaysOf(rule: Exclude<RepeatRule, { kind: 'everyN' }>): number[] {
  switch (rule.kind) {
    case 'daily':
      return [0, 1, 2, 3, 4, 5, 6];
    case 'weekdays':
      return [1, 2, 3, 4, 5];
    case 'weekly':
      return rule.daysOfWeek;
  }
}

function repeatsOn(rule: RepeatRule, firstDay: Date, daysLater: number): boolean {
  if (rule.kind === 'everyN') return daysLater % rule.everyN === 0;
  return weekdaysOf(rule).includes((firstDay.getDay() + daysLater) % 7);
}
