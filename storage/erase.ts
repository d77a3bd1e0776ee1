import type { Database } from '@/services/database/database';

/** Each table is emptied before those that it refers to. */
export function eraseAllRows(db: Database): void {
  db.exec(`
    DELETE FROM proofs;
    DELETE FROM occurrences;
    DELETE FROM reminders;
    DELETE FROM templates;
    DELETE FROM focusSessions;
    DELETE FROM appSets;
  `);
}
