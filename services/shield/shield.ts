import type { Selection, SelectionCounts } from '@/types/app-set';
import type { Hold, HoldTerms, WakeUp } from '@/types/blocking';
import type { Permission } from '@/types/permission';

/** Screen Time. A selection stays shielded while any active hold names it. */
export interface Shield {
  requestAuthorization(): Promise<Permission>;
  /** Null when the user cancels. */
  pickSelection(earlierToken?: string): Promise<Selection | null>;
  /** Adds the source's hold, or replaces the one that it has. */
  apply(sourceId: string, selectionToken: string, terms: HoldTerms): Promise<void>;
  lift(sourceId: string): Promise<void>;
  isShielded(selectionToken: string): Promise<boolean>;

  authorization(): Promise<Permission>;
  countTogether(selectionTokens: string[]): Promise<SelectionCounts>;
  /** Null when the holds file is missing or damaged. */
  listHolds(): Promise<Hold[] | null>;
  /** Replaces a lost holds file in one step, so that no shield drops meanwhile. */
  rebuild(holds: Hold[]): Promise<void>;
  /** Matches the shields to the holds and the clock, in case iOS missed a wake-up. */
  refresh(): Promise<void>;
  setWakeUps(wakeUps: WakeUp[]): Promise<void>;
}
