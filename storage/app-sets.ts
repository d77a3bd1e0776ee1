import type { Database } from '@/services/database/database';
import type { AppSet } from '@/types/app-set';
import { saveRow, type Row } from './sql';

export function saveAppSet(db: Database, appSet: AppSet): void {
  saveRow(db, 'appSets', { ...appSet, needsPick: Number(appSet.needsPick) });
}

export function listAppSets(db: Database): AppSet[] {
  return db
    .all<Row<AppSet>>('SELECT * FROM appSets ORDER BY name COLLATE NOCASE')
    .map((row) => ({ ...row, needsPick: row.needsPick === 1 }));
}

export function removeAppSet(db: Database, id: string): void {
  db.run('DELETE FROM appSets WHERE id = ?', [id]);
}

export function markAllNeedPick(db: Database): void {
  db.run('UPDATE appSets SET needsPick = 1 WHERE needsPick = 0');
}
