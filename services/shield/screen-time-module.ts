import type { Selection, SelectionCounts } from '@/types/app-set';
import type { Permission } from '@/types/permission';
import type { Moment } from '@/types/time';

/** Declared in `modules/ScreenTimeModule.swift`. */
export interface ScreenTimeModule {
  /** `denied` only when iOS says so, or withdraws a grant while the app runs. */
  authorizationStatus(): Promise<Permission>;
  requestAuthorization(): Promise<Permission>;
  /** Opens the system's picker on an earlier selection, if given. Null when cancelled. */
  pickSelection(selectionToken: string | null): Promise<Selection | null>;
  /** Counts the selections together, so that an app in two of them counts once. */
  countSelections(selectionTokens: string[]): Promise<SelectionCounts>;
  /** Null when the file is missing. */
  readHolds(): Promise<string | null>;
  writeHolds(json: string): Promise<void>;
  /** Shields whatever the file and the clock call for. An unreadable file changes nothing. */
  refreshShields(): Promise<void>;
  /** Whether all of the selection is shielded, apart from what was exempted for Dogged's sake. */
  isShielded(selectionToken: string): Promise<boolean>;
  wakeUpNames(): Promise<string[]>;
  startWakeUp(name: string, startsAt: Moment, endsAt: Moment): Promise<void>;
  /** iOS takes an empty list to mean every wake-up. */
  stopWakeUps(names: string[]): Promise<void>;
}
