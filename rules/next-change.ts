import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { FocusSession } from '@/types/focus';
import type { OpenReminder } from '@/types/reminder';
import { focusEndsAt } from './focus';
import { overdueFrom } from './occurrences';
import { fromWallTime } from './time';

/** The next moment at which the clock alone changes something, midnight at the latest. */
export function nextChangeAt(
  reminders: OpenReminder[],
  focusSession: FocusSession | null,
  now: Date,
): Date {
  const times = [startOfDay(addDays(now, 1))];
  if (focusSession?.state === 'running') times.push(focusEndsAt(focusSession));
  for (const { current, next } of reminders) {
    times.push(overdueFrom(current));
    if (next) times.push(fromWallTime(next.dueAt));
  }
  const coming = times.map((time) => time.getTime()).filter((time) => time > now.getTime());
  return new Date(coming.reduce((soonest, time) => Math.min(soonest, time)));
}
