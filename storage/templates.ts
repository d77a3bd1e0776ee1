import type { Database } from '@/services/database/database';
import type { Template } from '@/types/template';
import { optionsFromColumns, optionsToColumns } from './reminder-options';
import { saveRow, type Row } from './sql';

export function saveTemplate(db: Database, template: Template): void {
  saveRow(db, 'templates', { ...template, ...optionsToColumns(template) });
}

export function removeTemplate(db: Database, id: string): void {
  db.run('DELETE FROM templates WHERE id = ?', [id]);
}

export function listTemplates(db: Database): Template[] {
  return db.all<Row<Template>>('SELECT * FROM templates ORDER BY name COLLATE NOCASE').map(fromRow);
}

export function findTemplate(db: Database, id: string): Template | undefined {
  return db.all<Row<Template>>('SELECT * FROM templates WHERE id = ?', [id]).map(fromRow)[0];
}

export function countTemplates(db: Database): number {
  return db.all<{ count: number }>('SELECT count(*) AS count FROM templates')[0].count;
}

function fromRow(row: Row<Template>): Template {
  return { ...row, ...optionsFromColumns(row) };
}
