// What the phone should be doing, worked out from the rows alone and without the app's rules.
import type { Phone } from '@/test/phone';

interface CurrentRow {
  id: string;
  reminderId: string;
  title: string;
  dueAt: string;
  snoozedUntil: string | null;
  blockAppSetId: string | null;
  liveActivity: number;
}

/** Each reminder's earliest open occurrence, with the moment from which it is overdue. */
export function currentRows({ iphone }: Phone) {
  const rows = iphone.database.all<CurrentRow>(
    `SELECT occurrences.id, reminderId, title, min(occurrences.dueAt) AS dueAt, snoozedUntil, blockAppSetId, liveActivity
     FROM occurrences JOIN reminders ON reminders.id = reminderId
     WHERE state IN ('scheduled', 'overdue', 'snoozed') GROUP BY reminderId`,
  );
  return rows.map((row) => ({ ...row, from: new Date(row.snoozedUntil ?? row.dueAt) }));
}

export function overdueRows(phone: Phone) {
  return currentRows(phone).filter(({ from }) => from <= phone.now());
}

export function runningSessions({ iphone }: Phone) {
  return iphone.database.all<{ id: string; appSetId: string | null; endSec: number }>(
    `SELECT id, appSetId, unixepoch(startedAt) + plannedMin * 60 + pausedTotalSec AS endSec
     FROM focusSessions WHERE state = 'running' AND endSec * 1000 > ?`,
    [iphone.clock.now().getTime()],
  );
}

export function appsToBlock(phone: Phone) {
  const held = [
    ...overdueRows(phone).map((row) => row.blockAppSetId),
    ...runningSessions(phone).map((session) => session.appSetId),
  ];
  const sets = phone.iphone.database.all<{ id: string; selectionToken: string }>(
    'SELECT * FROM appSets WHERE needsPick = 0',
  );
  const names = sets
    .filter(({ id }) => held.includes(id))
    .flatMap(({ selectionToken }) => JSON.parse(selectionToken).names);
  return [...new Set(names)].sort();
}
