import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS } from '@/constants/defaults';
import type { AppSet } from '@/types/app-set';
import type { FocusSession } from '@/types/focus';
import type { Permission } from '@/types/permission';
import type { OpenReminder } from '@/types/reminder';
import type { Settings } from '@/types/settings';
import type { CachedEntitlement } from '@/types/subscription';
import type { TemplateFields } from '@/types/template';

/** Work that the app does unasked. */
export type Job =
  | 'reading'
  | 'saving'
  | 'settings'
  | 'notificationAccess'
  | 'alerts'
  | 'alertRecords'
  | 'waitingAlert'
  | 'screenTimeAccess'
  | 'blocking'
  | 'liveActivities'
  | 'widgets'
  | 'photos'
  | 'backups'
  | 'subscription'
  | 'diagnostics';

/** A short confirmation that leaves by itself. */
export interface Notice {
  text: string;
  undo?: () => void;
}

/** Why something that the user asked for did not happen. */
interface Problem {
  text: string;
  retry?: () => void;
}

export interface State {
  /** When the rows were last brought up to the clock. A new value also means they may differ. */
  now: Date;
  uses24HourClock: boolean;
  firstWeekday: number;
  /** Earliest due first. */
  reminders: OpenReminder[];
  /** Completed a moment ago, and still shown in place so that a second tap hits nothing. */
  justCompleted: OpenReminder[];
  appSets: AppSet[];
  focusSession: FocusSession | null;
  settings: Settings;
  entitlement: CachedEntitlement | null;
  /** Null until iOS has answered. */
  notificationAccess: Permission | null;
  screenTimeAccess: Permission | null;
  /** What iOS really holds, read back after each sync. */
  pendingAlertIds: string[];
  /** The error of each job whose last run failed. */
  failedJobs: Partial<Record<Job, string>>;
  hasCrashReports: boolean;
  /** What "Save as template" hands to Template Editor, which keeps the user's text out of links. */
  templateDraft: TemplateFields | null;
  notice: Notice | null;
  problem: Problem | null;
  /** The route that a tapped notification leads to, until it has been opened. */
  routeToOpen: string | null;
  /** Set after travel, when only a reload gives `Date` the new zone. */
  wantsReload: boolean;
  /** How many views with unsaved input are open. */
  openDrafts: number;
}

export type Store = StoreApi<State>;

export function createAppStore(now: Date): Store {
  return createStore<State>(() => ({
    now,
    uses24HourClock: true,
    firstWeekday: 0,
    reminders: [],
    justCompleted: [],
    appSets: [],
    focusSession: null,
    settings: DEFAULT_SETTINGS,
    entitlement: null,
    notificationAccess: null,
    screenTimeAccess: null,
    pendingAlertIds: [],
    failedJobs: {},
    hasCrashReports: false,
    templateDraft: null,
    notice: null,
    problem: null,
    routeToOpen: null,
    wantsReload: false,
    openDrafts: 0,
  }));
}

/** Whether a hold on this set really shields its apps. Nothing may claim a block otherwise. */
export function canBlock(state: State, appSetId: string | null): boolean {
  if (state.screenTimeAccess !== 'granted' || 'blocking' in state.failedJobs) return false;
  return state.appSets.some(({ id, needsPick }) => id === appSetId && !needsPick);
}
