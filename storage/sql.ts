import type { Database, SqlValue } from '@/services/database/database';

export function inTransaction<Result>(db: Database, work: () => Result): Result {
  db.exec('BEGIN');
  try {
    const result = work();
    db.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and a bare ROLLBACK would fail and hide the
    // cause. The savepoint makes sure that there is a transaction to end.
    db.exec('SAVEPOINT failed; ROLLBACK');
    throw error;
  }
}

/** Inserts the record, or updates the row with its id. Each field has a column of the same name. */
export function saveRecord(db: Database, table: string, record: { id: string }): void {
  const columns = Object.keys(record);
  const placeholders = columns.map(() => '?');
  const updates = columns
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  db.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})
     ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
    Object.values(record).map(toSqlValue),
  );
}

/**
 * Has SQLite build each record as JSON. Sync reads every open reminder, and one value a row crosses
 * into JavaScript several times faster than one a column.
 */
export function selectRecords<Result>(
  db: Database,
  json: string,
  clauses: string,
  params: SqlValue[] = [],
): Result[] {
  const rows = db.all<{ record: string }>(`SELECT ${json} AS record ${clauses}`, params);
  return rows.map(({ record }) => JSON.parse(record));
}

/** SQL that turns a column's 0 or 1 into JSON's false or true. */
export function jsonFlag(column: string): string {
  return `json(iif(${column}, 'true', 'false'))`;
}

function toSqlValue(value: SqlValue | boolean | object): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}
