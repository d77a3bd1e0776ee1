import type { Database } from '@/services/database/database';
import type { AppSet } from '@/types/app-set';
import { saveRecord } from './sql';

export function saveAppSet(db: Database, appSet: AppSet): void {
  saveRecord(db, 'appSets', appSet);
}

export function listAppSets(db: Database): AppSet[] {
  return db
    .all<AppSet>('SELECT * FROM appSets ORDER BY name COLLATE NOCASE')
    .map((row) => ({ ...row, needsPick: Boolean(row.needsPick) }));
}

export function removeAppSet(db: Database, id: string): void {
  db.run('DELETE FROM appSets WHERE id = ?', [id]);
}

export function markAllNeedPick(db: Database): void {
  db.run('UPDATE appSets SET needsPick = 1 WHERE needsPick = 0');
}
