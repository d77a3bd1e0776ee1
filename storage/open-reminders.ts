import type { Database, SqlValue } from '@/services/database/database';
import type { Occurrence, OpenReminder, Reminder } from '@/types/reminder';
import { OCCURRENCE_JSON } from './occurrences';
import { REMINDER_JSON } from './reminders';
import { selectRecords } from './sql';

/** The named index, read first, keeps the cost independent of the size of History. */
const FROM_OPEN = `FROM occurrences INDEXED BY openOccurrences
  CROSS JOIN reminders ON reminders.id = reminderId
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
  return db.all<{ count: number }>(`SELECT count(DISTINCT reminderId) AS count ${FROM_OPEN}`)[0]
    .count;
}

function selectOpenReminders(db: Database, condition: string, params: SqlValue[]): OpenReminder[] {
  const pairs = selectRecords<[Reminder, Occurrence]>(
    db,
    `json_array(${REMINDER_JSON}, ${OCCURRENCE_JSON})`,
    `${FROM_OPEN} AND ${condition} ORDER BY occurrences.dueAt, reminderId`,
    params,
  );

  const open = new Map<string, OpenReminder>();
  for (const [reminder, occurrence] of pairs) {
    const earlier = open.get(reminder.id);
    if (earlier) earlier.next = occurrence;
    else open.set(reminder.id, { reminder, current: occurrence, next: null });
  }
  return [...open.values()];
}
