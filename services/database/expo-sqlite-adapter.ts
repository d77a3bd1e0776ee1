import { openDatabaseSync } from 'expo-sqlite';
import type { Database } from './database';

export function openSqliteDatabase(): Database {
  const connection = openDatabaseSync('dogged.db');
  return {
    exec: (sql) => connection.execSync(sql),
    run: (sql, params = []) => connection.runSync(sql, params),
    all: (sql, params = []) => connection.getAllSync(sql, params),
  };
}
