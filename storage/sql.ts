import type { Database, SqlValue } from '@/services/database/database';

type Column<Value> = Value extends SqlValue ? Value : Value extends boolean ? number : string;

/** A record as SQLite holds it: booleans as 0 or 1, lists and objects as JSON. */
export type Row<Fields> = { [Name in keyof Fields]: Column<Fields[Name]> };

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

/** Inserts the row, or updates the one with its id. */
export function saveRow(db: Database, table: string, row: Record<string, SqlValue>): void {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const updates = columns
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  db.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})
     ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
    Object.values(row),
  );
}
