import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { FocusSession } from '@/types/focus';

/** When a running session's time is up. */
export function focusEndsAt({ startedAt, plannedMin, pausedTotalSec }: FocusSession): Date {
  return addSeconds(new Date(startedAt), plannedMin * 60 + pausedTotalSec);
}

export function focusSecondsLeft(session: FocusSession, now: Date): number {
  const countedUntil = session.pausedAt ? new Date(session.pausedAt) : now;
  const left = differenceInSeconds(focusEndsAt(session), countedUntil, { roundingMethod: 'ceil' });
  return Math.max(0, left);
}

export function hasRunOut(session: FocusSession, now: Date): boolean {
  return session.state === 'running' && focusEndsAt(session) <= now;
}

/** A session is recorded at its planned end, however much later the app next runs. */
export function ranOut(session: FocusSession): FocusSession {
  return { ...session, state: 'completed', endedAt: focusEndsAt(session).toISOString() };
}
