import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { hasRunOut, ranOut } from '@/rules/focus';
import { validated } from '@/rules/schemas/basics';
import { focusSchema } from '@/rules/schemas/focus';
import { toWholeSecond } from '@/rules/time';
import { findActiveSession, saveFocusSession } from '@/storage/focus-sessions';
import type { FocusFields, FocusSession } from '@/types/focus';
import { Refusal } from '@/utils/errors';
import type { App } from './app';
import { requireAppSet } from './app-sets';
import { requireSubscription } from './gate';
import { commit } from './sync/sync';

/** Does nothing while another session is under way. */
export function startFocus(app: App, fields: FocusFields): void {
  const { db, services } = app;
  requireSubscription(app);
  const now = toWholeSecond(services.clock.now());
  const earlier = findActiveSession(db);
  if (earlier && !hasRunOut(earlier, now)) return;
  const session: FocusSession = {
    ...validated(focusSchema, fields),
    id: services.device.newId(),
    startedAt: now.toISOString(),
    endedAt: null,
    state: 'running',
    pausedAt: null,
    pausedTotalSec: 0,
  };
  if (session.appSetId) requireAppSet(app, session.appSetId);

  commit(app, () => {
    if (earlier) saveFocusSession(db, ranOut(earlier));
    saveFocusSession(db, session);
  });
}

export function pauseFocus(app: App): void {
  interrupt(app, (session, now) => ({ ...session, state: 'paused', pausedAt: now.toISOString() }));
}

export function resumeFocus(app: App): void {
  interrupt(app, (session) => ({ ...session, state: 'running' }));
}

export function endFocus(app: App): void {
  interrupt(app, (session, now) => ({
    ...session,
    state: 'abandoned',
    endedAt: now.toISOString(),
  }));
}

function interrupt(app: App, change: (session: FocusSession, now: Date) => FocusSession): void {
  const now = toWholeSecond(app.services.clock.now());
  const session = findActiveSession(app.db);
  if (!session || hasRunOut(session, now)) return;
  if (session.strict) throw new Refusal("A strict session can't be paused or ended early.");

  commit(app, () => saveFocusSession(app.db, change(withPauseCounted(session, now), now)));
}

function withPauseCounted(session: FocusSession, now: Date): FocusSession {
  if (!session.pausedAt) return session;
  const pausedSec = differenceInSeconds(now, new Date(session.pausedAt));
  return { ...session, pausedAt: null, pausedTotalSec: session.pausedTotalSec + pausedSec };
}
