import type { Database } from '@/services/database/database';
import type { FocusSession } from '@/types/focus';
import { saveRow, type Row } from './sql';

const RECENT_SESSIONS = 30;

export function saveFocusSession(db: Database, session: FocusSession): void {
  saveRow(db, 'focusSessions', { ...session, strict: Number(session.strict) });
}

/** The session that is running or paused. */
export function findActiveSession(db: Database): FocusSession | undefined {
  return db
    .all<Row<FocusSession>>('SELECT * FROM focusSessions WHERE endedAt IS NULL')
    .map(fromRow)[0];
}

export function listRecentSessions(db: Database): FocusSession[] {
  const sql = 'SELECT * FROM focusSessions WHERE endedAt IS NOT NULL ORDER BY endedAt DESC LIMIT ?';
  return db.all<Row<FocusSession>>(sql, [RECENT_SESSIONS]).map(fromRow);
}

function fromRow(row: Row<FocusSession>): FocusSession {
  return { ...row, strict: row.strict === 1 };
}
