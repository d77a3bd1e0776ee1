import type { Database } from '@/services/database/database';
import type { Reminder } from '@/types/reminder';
import { optionsFromColumns, optionsToColumns } from './reminder-options';
import { saveRow, type Row } from './sql';

export function saveReminder(db: Database, reminder: Reminder): void {
  saveRow(db, 'reminders', { ...reminder, ...optionsToColumns(reminder) });
}

export function findReminder(db: Database, id: string): Reminder | undefined {
  return db
    .all<Row<Reminder>>('SELECT * FROM reminders WHERE id = ? AND deletedAt IS NULL', [id])
    .map(reminderFromRow)[0];
}

export function reminderFromRow(row: Row<Reminder>): Reminder {
  return { ...row, ...optionsFromColumns(row) };
}
