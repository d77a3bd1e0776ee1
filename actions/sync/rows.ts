import type { App } from '@/actions/app';
import { runJob } from '@/actions/jobs';
import { hasRunOut, ranOut } from '@/rules/focus';
import { catchUp } from '@/rules/occurrences';
import { listAppSets } from '@/storage/app-sets';
import { findActiveSession, saveFocusSession } from '@/storage/focus-sessions';
import { saveOccurrence } from '@/storage/occurrences';
import { listOpenReminders } from '@/storage/open-reminders';
import { inTransaction } from '@/storage/sql';

/** Brings the rows up to the clock and hands them to the screens. Throws if they cannot be read. */
export function syncRows(app: App): void {
  const { db, services, store } = app;
  const now = services.clock.now();
  const stored = listOpenReminders(db);
  const appSets = listAppSets(db);
  const session = findActiveSession(db) ?? null;

  const reminders = stored.map((open) => catchUp(open, now, services.device.newId));
  const moved = reminders.filter((open, index) => open !== stored[index]);
  const sessionRanOut = session !== null && hasRunOut(session, now);

  // A full disk must not stop alerts or blocks, so the screens and services go on without the write.
  void runJob(app, 'saving', () =>
    inTransaction(db, () => {
      for (const { current, next } of moved) {
        saveOccurrence(db, current);
        if (next) saveOccurrence(db, next);
      }
      if (sessionRanOut) saveFocusSession(db, ranOut(session));
    }),
  );
  store.setState({
    now,
    ...services.device.calendarHabits(),
    reminders,
    appSets,
    focusSession: sessionRanOut ? null : session,
  });
}
