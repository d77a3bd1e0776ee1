import type { Database, SqlValue } from '@/services/database/database';
import type { Occurrence, OpenReminder, Reminder } from '@/types/reminder';
import { occurrenceFromRow } from './occurrences';
import { reminderFromRow } from './reminders';
import type { Row } from './sql';

/** Naming the index keeps the cost of these queries independent of the size of History. */
const OPEN_OCCURRENCES = `occurrences INDEXED BY openOccurrences
  WHERE state NOT IN ('completed', 'skipped')`;

/** Earliest due first. */
export function listOpenReminders(db: Database): OpenReminder[] {
  return selectOpenReminders(db, 'TRUE', []);
}

export function findOpenReminder(db: Database, reminderId: string): OpenReminder | undefined {
  return selectOpenReminders(db, 'reminderId = ?', [reminderId])[0];
}

/** Nothing once the occurrence is no longer the reminder's current one. */
export function findByCurrentOccurrence(db: Database, id: string): OpenReminder | undefined {
  const ofItsReminder = 'reminderId = (SELECT reminderId FROM occurrences WHERE id = ?)';
  return selectOpenReminders(db, ofItsReminder, [id]).find(({ current }) => current.id === id);
}

export function countOpenReminders(db: Database): number {
  const sql = `SELECT count(DISTINCT reminderId) AS count FROM ${OPEN_OCCURRENCES}`;
  return db.all<{ count: number }>(sql)[0].count;
}

function selectOpenReminders(db: Database, condition: string, params: SqlValue[]): OpenReminder[] {
  const matching = `FROM ${OPEN_OCCURRENCES} AND ${condition}`;
  const occurrences = db
    .all<Row<Occurrence>>(`SELECT * ${matching} ORDER BY dueAt, reminderId`, params)
    .map(occurrenceFromRow);
  const reminderRows = db.all<Row<Reminder>>(
    `SELECT * FROM reminders WHERE id IN (SELECT reminderId ${matching})`,
    params,
  );
  const reminders = new Map(reminderRows.map((row) => [row.id, reminderFromRow(row)]));

  const open = new Map<string, OpenReminder>();
  for (const occurrence of occurrences) {
    const reminder = reminders.get(occurrence.reminderId)!;
    const earlier = open.get(reminder.id);
    if (earlier) earlier.next = occurrence;
    else open.set(reminder.id, { reminder, current: occurrence, next: null });
  }
  return [...open.values()];
}
