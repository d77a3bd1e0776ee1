import type { Instant } from './time';

export interface FocusFields {
  plannedMin: number;
  appSetId: string | null;
  strict: boolean;
}

export interface FocusSession extends FocusFields {
  id: string;
  startedAt: Instant;
  endedAt: Instant | null;
  state: 'running' | 'paused' | 'completed' | 'abandoned';
  /** When the pause in progress began. */
  pausedAt: Instant | null;
  pausedTotalSec: number;
}
