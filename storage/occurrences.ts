import type { Database } from '@/services/database/database';
import type { Occurrence } from '@/types/reminder';
import { saveRecord, selectRecords } from './sql';

export const OCCURRENCE_JSON = `json_object(
  'id', occurrences.id,
  'reminderId', reminderId,
  'dueAt', occurrences.dueAt,
  'state', state,
  'snoozedUntil', snoozedUntil,
  'completedAt', completedAt,
  'lateMin', lateMin,
  'loggedAt', loggedAt,
  'notificationIds', json(notificationIds),
  'proofId', proofId,
  'alertCount', alertCount
)`;

export function saveOccurrence(db: Database, occurrence: Occurrence): void {
  saveRecord(db, 'occurrences', occurrence);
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
  const clauses = `FROM occurrences WHERE reminderId = ? AND loggedAt IS NOT NULL
    ORDER BY loggedAt DESC, rowid DESC LIMIT 1`;
  return selectRecords<Occurrence>(db, OCCURRENCE_JSON, clauses, [reminderId])[0];
}
