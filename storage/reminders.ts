import type { Database } from '@/services/database/database';
import type { Reminder } from '@/types/reminder';
import { OPTIONS_JSON } from './reminder-options';
import { saveRecord, selectRecords } from './sql';

export const REMINDER_JSON = `json_object(
  ${OPTIONS_JSON},
  'id', reminders.id,
  'dueAt', reminders.dueAt,
  'templateId', templateId,
  'revision', revision,
  'createdAt', createdAt,
  'updatedAt', updatedAt,
  'deletedAt', deletedAt
)`;

export function saveReminder(db: Database, reminder: Reminder): void {
  saveRecord(db, 'reminders', reminder);
}

export function findReminder(db: Database, id: string): Reminder | undefined {
  const clauses = 'FROM reminders WHERE id = ? AND deletedAt IS NULL';
  return selectRecords<Reminder>(db, REMINDER_JSON, clauses, [id])[0];
}
