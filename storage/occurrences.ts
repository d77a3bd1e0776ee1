import type { Database } from '@/services/database/database';
import type { Occurrence } from '@/types/reminder';
import { saveRow, type Row } from './sql';

export function saveOccurrence(db: Database, occurrence: Occurrence): void {
  const notificationIds = JSON.stringify(occurrence.notificationIds);
  saveRow(db, 'occurrences', { ...occurrence, notificationIds });
}

export function saveAlertRecord(
  db: Database,
  { id, notificationIds, alertCount }: Pick<Occurrence, 'id' | 'notificationIds' | 'alertCount'>,
): void {
  const sql = 'UPDATE occurrences SET notificationIds = ?, alertCount = ? WHERE id = ?';
  db.run(sql, [JSON.stringify(notificationIds), alertCount, id]);
}

export function removeOccurrence(db: Database, id: string): void {
  db.run('DELETE FROM occurrences WHERE id = ?', [id]);
}

/** The reminder's latest entry in History. */
export function findLastLogged(db: Database, reminderId: string): Occurrence | undefined {
  return db
    .all<Row<Occurrence>>(
      `SELECT * FROM occurrences WHERE reminderId = ? AND loggedAt IS NOT NULL
       ORDER BY loggedAt DESC, rowid DESC LIMIT 1`,
      [reminderId],
    )
    .map(occurrenceFromRow)[0];
}

export function occurrenceFromRow(row: Row<Occurrence>): Occurrence {
  return { ...row, notificationIds: JSON.parse(row.notificationIds) };
}
