import type { Database as SqlJsDatabase } from 'sql.js';
import type { Database, SqlValue } from '@/services/database/database';

/** Real SQLite, compiled to WebAssembly and held in memory. */
export function createSqlJsDatabase(sqlite: SqlJsDatabase): Database {
  return {
    exec: (sql) => sqlite.run(sql),
    run: (sql, params = []) => sqlite.run(sql, params),
    all<Row>(sql: string, params: SqlValue[] = []): Row[] {
      const statement = sqlite.prepare(sql, params);
      try {
        // `getAsObject` would decode the column names again for every row.
        const names = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const row: Record<string, unknown> = {};
          statement.get().forEach((value, column) => (row[names[column]] = value));
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
