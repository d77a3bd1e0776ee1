import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';
import type { Occurrence, OpenReminder, Reminder } from '@/types/reminder';
import type { Moment, WallTime } from '@/types/time';
import { nextDueTime, repeatsBetween } from './repeats';
import { fromWallTime, wallTimeOn } from './time';

type NewId = () => string;

/** When an open occurrence is, or was, overdue from: its snooze's end, or else its due time. */
export function overdueMoment({ snoozedUntil, dueAt }: Occurrence): Moment {
  return snoozedUntil ?? dueAt;
}

export function overdueFrom(occurrence: Occurrence): Date {
  return new Date(overdueMoment(occurrence));
}

export function openStateAt(
  occurrence: Occurrence,
  now: Date,
): 'scheduled' | 'overdue' | 'snoozed' {
  if (overdueFrom(occurrence).getTime() <= now.getTime()) return 'overdue';
  return occurrence.snoozedUntil ? 'snoozed' : 'scheduled';
}

export function hasComeDue(occurrence: Occurrence, now: Date): boolean {
  return openStateAt(occurrence, now) !== 'scheduled';
}

export function isDueAfterToday({ dueAt }: Occurrence, now: Date): boolean {
  return dueAt > wallTimeOn(now, '23:59');
}

/** How many due times have gone by unanswered, the current one included. */
export function missedCount({ reminder, current }: OpenReminder, now: Date): number {
  if (!hasComeDue(current, now)) return 0;
  return 1 + repeatsBetween(reminder, fromWallTime(current.dueAt), now).length;
}

/** A repeat starts at its first matching time in the future, never already overdue. */
export function firstOccurrence(reminder: Reminder, now: Date, newId: NewId): Occurrence {
  const { repeatRule, dueAt } = reminder;
  return scheduled(newId(), reminder, repeatRule ? nextDueTime(repeatRule, dueAt, now) : dueAt);
}

/** The occurrence after the current one, moved on past any due times that have gone by. */
export function nextOccurrence(open: OpenReminder, now: Date, newId: NewId): Occurrence | null {
  const { reminder, current, next } = open;
  if (!reminder.repeatRule) return null;
  const after = max([fromWallTime(current.dueAt), now]);
  const dueAt = nextDueTime(reminder.repeatRule, reminder.dueAt, after);
  return next?.dueAt === dueAt ? next : scheduled(next?.id ?? newId(), reminder, dueAt);
}

/** Brings a reminder up to the clock. One that is already there comes back as the same object. */
export function catchUp(open: OpenReminder, now: Date, newId: NewId): OpenReminder {
  const state = openStateAt(open.current, now);
  const next = state === 'scheduled' ? open.next : nextOccurrence(open, now, newId);
  if (state === open.current.state && next === open.next) return open;
  return { ...open, current: { ...open.current, state }, next };
}

export function completed(occurrence: Occurrence, proofId: string | null, now: Date): Occurrence {
  return {
    ...occurrence,
    state: 'completed',
    completedAt: now.toISOString(),
    lateMin: differenceInMinutes(now, fromWallTime(occurrence.dueAt)),
    loggedAt: now.toISOString(),
    notificationIds: [],
    proofId,
  };
}

export function skipped(occurrence: Occurrence, now: Date): Occurrence {
  const loggedAt = hasComeDue(occurrence, now) ? now.toISOString() : null;
  return { ...occurrence, state: 'skipped', loggedAt, notificationIds: [] };
}

export function reopened(occurrence: Occurrence, now: Date): Occurrence {
  const state = openStateAt(occurrence, now);
  return { ...occurrence, state, completedAt: null, lateMin: null, loggedAt: null };
}

function scheduled(id: string, reminder: Reminder, dueAt: WallTime): Occurrence {
  return {
    id,
    reminderId: reminder.id,
    dueAt,
    state: 'scheduled',
    snoozedUntil: null,
    completedAt: null,
    lateMin: null,
    loggedAt: null,
    notificationIds: [],
    proofId: null,
    alertCount: 0,
  };
}
