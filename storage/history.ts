import type { Database } from '@/services/database/database';
import type { HistoryEntry } from '@/types/history';

/** The latest entries, newest first. The cost follows `limit`, not the size of History. */
export function listHistory(db: Database, limit: number): HistoryEntry[] {
  return db.all<HistoryEntry>(
    `SELECT occurrences.id AS occurrenceId, occurrences.dueAt,
       title, state, loggedAt, lateMin, proofId, fileUri
     FROM occurrences INDEXED BY history
     JOIN reminders ON reminders.id = reminderId
     LEFT JOIN proofs ON proofs.id = proofId
     WHERE loggedAt IS NOT NULL
     ORDER BY loggedAt DESC, occurrences.id DESC LIMIT ?`,
    [limit],
  );
}
