import type { Database } from '@/services/database/database';
import type { FocusSession } from '@/types/focus';
import { saveRecord } from './sql';

const RECENT_SESSIONS = 30;

export function saveFocusSession(db: Database, session: FocusSession): void {
  saveRecord(db, 'focusSessions', session);
}

/** The session that is running or paused. */
export function findActiveSession(db: Database): FocusSession | undefined {
  return db.all<FocusSession>('SELECT * FROM focusSessions WHERE endedAt IS NULL').map(fromRow)[0];
}

export function listRecentSessions(db: Database): FocusSession[] {
  const sql = 'SELECT * FROM focusSessions WHERE endedAt IS NOT NULL ORDER BY endedAt DESC LIMIT ?';
  return db.all<FocusSession>(sql, [RECENT_SESSIONS]).map(fromRow);
}

function fromRow(row: FocusSession): FocusSession {
  return { ...row, strict: Boolean(row.strict) };
}
