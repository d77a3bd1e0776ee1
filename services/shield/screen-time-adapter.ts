import type { Hold } from '@/types/blocking';
import { allFinished } from '@/utils/promises';
import { decodeHolds, encodeHolds } from './holds-file';
import type { ScreenTimeModule } from './screen-time-module';
import type { Shield } from './shield';

export function createScreenTimeShield(native: ScreenTimeModule): Shield {
  async function listHolds(): Promise<Hold[] | null> {
    return decodeHolds(await native.readHolds());
  }

  async function holdsOfOthers(sourceId: string): Promise<Hold[]> {
    const holds = await listHolds();
    if (!holds) throw new Error('The list of blocks could not be read');
    return holds.filter((hold) => hold.sourceId !== sourceId);
  }

  async function save(holds: Hold[]): Promise<void> {
    await native.writeHolds(encodeHolds(holds));
    await native.refreshShields();
  }

  return {
    requestAuthorization: () => native.requestAuthorization(),
    pickSelection: (earlierToken) => native.pickSelection(earlierToken ?? null),
    async apply(sourceId, selectionToken, terms) {
      await save([...(await holdsOfOthers(sourceId)), { sourceId, selectionToken, ...terms }]);
    },
    async lift(sourceId) {
      await save(await holdsOfOthers(sourceId));
    },
    isShielded: (selectionToken) => native.isShielded(selectionToken),
    authorization: () => native.authorizationStatus(),
    countTogether: (selectionTokens) => native.countSelections(selectionTokens),
    listHolds,
    rebuild: save,
    refresh: () => native.refreshShields(),
    async setWakeUps(wakeUps) {
      const registered = await native.wakeUpNames();
      const outdated = registered.filter((name) => !wakeUps.some((wakeUp) => wakeUp.name === name));
      const added = wakeUps.filter(({ name }) => !registered.includes(name));
      if (outdated.length > 0) await native.stopWakeUps(outdated);
      await allFinished(
        added.map(({ name, startsAt, endsAt }) => native.startWakeUp(name, startsAt, endsAt)),
      );
    },
  };
}
