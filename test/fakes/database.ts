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
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
