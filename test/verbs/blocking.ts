import { chooseAppsAgain, createAppSet, deleteAppSet, pickAppsForNewSet } from '@/actions/app-sets';
import { decodeHolds } from '@/services/shield/holds-file';
import type { Handset } from '@/test/phone';

export function blockingVerbs({ act, iphone: { screenTime } }: Handset) {
  return {
    addAppSet(apps: string[], name = 'Distractions') {
      screenTime.picker.choice = apps;
      return act(async (app) => createAppSet(app, name, (await pickAppsForNewSet(app))!));
    },
    chooseAppsAgain(appSetId: string, apps: string[] | null) {
      screenTime.picker.choice = apps;
      return act((app) => chooseAppsAgain(app, appSetId));
    },
    deleteAppSet: (appSetId: string) => act((app) => deleteAppSet(app, appSetId)),
    isBlocked: (appName: string) => screenTime.isBlocked(appName),
    holds: () => decodeHolds(screenTime.appGroup.holdsJson),
  };
}
