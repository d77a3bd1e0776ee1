export type SqlValue = string | number | null;

/** One synchronous SQLite connection, so that transactions cannot interleave. */
export interface Database {
  exec(sql: string): void;
  run(sql: string, params?: SqlValue[]): void;
  all<Row>(sql: string, params?: SqlValue[]): Row[];
}
