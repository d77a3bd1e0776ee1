import type { Instant, WallTime } from './time';

/** A completion, or an occurrence that was skipped after it came due. */
export interface HistoryEntry {
  occurrenceId: string;
  title: string;
  state: 'completed' | 'skipped';
  dueAt: WallTime;
  loggedAt: Instant;
  lateMin: number | null;
  proofId: string | null;
  fileUri: string | null;
}
