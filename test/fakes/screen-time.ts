import { decodeHolds } from '@/services/shield/holds-file';
import type { ScreenTimeModule } from '@/services/shield/screen-time-module';
import type { SelectionCounts } from '@/types/app-set';
import type { Hold } from '@/types/blocking';
import type { Moment } from '@/types/time';
import type { FakeClock } from './clock';
import { createFakePermission, type FakePermission } from './permission';

const MINUTE_MS = 60 * 1000;

export interface FakeScreenTime extends ScreenTimeModule {
  permission: FakePermission;
  /** What the user will tick in the picker: `Mail`, `category:Games`, `site:news`. Null cancels. */
  picker: { choice: string[] | null };
  appGroup: { holdsJson: string | null };
  wakeUps: Map<string, [start: Moment, end: Moment]>;
  isBlocked(name: string): boolean;
  isClockLocked(): boolean;
  /** The user turns access off in Settings, which voids every token. */
  revoke(): void;
}

/** Stands where the native module does. Shields change only when the app asks or a wake-up fires. */
export function createFakeScreenTime(clock: FakeClock): FakeScreenTime {
  const permission = createFakePermission();
  const picker: FakeScreenTime['picker'] = { choice: null };
  const appGroup: FakeScreenTime['appGroup'] = { holdsJson: null };
  const wakeUps: FakeScreenTime['wakeUps'] = new Map();
  let enforced: Hold[] = [];
  let grant = 1;

  function namesIn(tokens: string[]): Set<string> {
    const selections: { grant: number; names: string[] }[] = tokens.map((token) =>
      JSON.parse(token),
    );
    return new Set(selections.filter((one) => one.grant === grant).flatMap(({ names }) => names));
  }

  function count(tokens: string[]): SelectionCounts {
    const names = [...namesIn(tokens)];
    const categoryCount = names.filter((name) => name.startsWith('category:')).length;
    const siteCount = names.filter((name) => name.startsWith('site:')).length;
    return { appCount: names.length - categoryCount - siteCount, categoryCount, siteCount };
  }

  function isBlocked(name: string): boolean {
    const tokens = enforced.map(({ selectionToken }) => selectionToken);
    return count(tokens).appCount <= 50 && namesIn(tokens).has(name);
  }

  function enforceAt(time: Date): void {
    const holds = decodeHolds(appGroup.holdsJson);
    if (!holds) return;
    const started = holds.filter(({ startsAt }) => new Date(startsAt) <= time);
    enforced = started.filter(({ endsAt }) => endsAt === null || new Date(endsAt) > time);
  }

  clock.onAdvance((from, to) => {
    const edges = [...wakeUps.values()].flat().map((moment) => new Date(moment));
    const fired = edges.filter((edge) => edge > from && edge <= to);
    fired.sort((a, b) => a.getTime() - b.getTime()).forEach(enforceAt);
  });

  return {
    permission,
    picker,
    appGroup,
    wakeUps,
    isBlocked,
    isClockLocked: () => enforced.some(({ locksClock }) => locksClock),
    revoke() {
      permission.status = 'denied';
      grant++;
      enforced = [];
      wakeUps.clear();
    },

    authorizationStatus: async () => permission.status,
    async requestAuthorization() {
      // Unlike other permissions, this one can be asked for again after a refusal.
      if (permission.status !== 'granted') permission.status = permission.answer;
      return permission.status;
    },
    async pickSelection() {
      if (!picker.choice) return null;
      // Without access the picker lists nothing to tick.
      const names = permission.status === 'granted' ? picker.choice : [];
      const selectionToken = JSON.stringify({ grant, names });
      return { selectionToken, ...count([selectionToken]) };
    },
    countSelections: async (tokens) => count(tokens),
    readHolds: async () => appGroup.holdsJson,
    async writeHolds(json) {
      appGroup.holdsJson = json;
    },
    refreshShields: async () => enforceAt(clock.now()),
    isShielded: async (token) => [...namesIn([token])].every(isBlocked),
    wakeUpNames: async () => [...wakeUps.keys()],
    async startWakeUp(name, startsAt, endsAt) {
      const minutes = (Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS;
      if (permission.status !== 'granted') throw new Error('unauthorized');
      if (minutes < 15) throw new Error('intervalTooShort');
      if (minutes > 7 * 24 * 60) throw new Error('intervalTooLong');
      if (wakeUps.size >= 20 && !wakeUps.has(name)) throw new Error('excessiveActivities');
      wakeUps.set(name, [startsAt, endsAt]);
    },
    async stopWakeUps(names) {
      if (names.length === 0) wakeUps.clear();
      for (const name of names) wakeUps.delete(name);
    },
  };
}
