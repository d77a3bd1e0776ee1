import type { Database } from '@/services/database/database';
import type { Template } from '@/types/template';
import { OPTIONS_JSON } from './reminder-options';
import { saveRecord, selectRecords } from './sql';

const TEMPLATE_JSON = `json_object(
  ${OPTIONS_JSON},
  'id', id,
  'name', name,
  'category', category,
  'timeOfDay', timeOfDay,
  'createdAt', createdAt,
  'updatedAt', updatedAt
)`;

export function saveTemplate(db: Database, template: Template): void {
  saveRecord(db, 'templates', template);
}

export function removeTemplate(db: Database, id: string): void {
  db.run('DELETE FROM templates WHERE id = ?', [id]);
}

export function listTemplates(db: Database): Template[] {
  return selectRecords(db, TEMPLATE_JSON, 'FROM templates ORDER BY name COLLATE NOCASE');
}

export function findTemplate(db: Database, id: string): Template | undefined {
  return selectRecords<Template>(db, TEMPLATE_JSON, 'FROM templates WHERE id = ?', [id])[0];
}

export function countTemplates(db: Database): number {
  return db.all<{ count: number }>('SELECT count(*) AS count FROM templates')[0].count;
}
