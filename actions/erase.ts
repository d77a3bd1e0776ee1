import { DEFAULT_SETTINGS } from '@/constants/defaults';
import { focusEndsAt, hasRunOut } from '@/rules/focus';
import { eraseAllRows } from '@/storage/erase';
import { findActiveSession } from '@/storage/focus-sessions';
import { Refusal } from '@/utils/errors';
import type { App } from './app';
import { describeTime, showNotice } from './messages';
import { removeStrayPhotos } from './photo-files';
import { changeSettings } from './settings';
import { commit } from './sync/sync';

/** Keeps the subscription, and does not bring back onboarding or the rating prompt. */
export async function deleteAllData(app: App): Promise<void> {
  const session = findActiveSession(app.db);
  if (session?.strict && !hasRunOut(session, app.services.clock.now())) {
    const end = describeTime(app, focusEndsAt(session));
    throw new Refusal(`A strict focus session runs until ${end}. Delete your data after that.`);
  }

  commit(app, () => eraseAllRows(app.db));
  removeStrayPhotos(app);
  const { onboardingDone, ratingPromptShown } = app.store.getState().settings;
  await changeSettings(app, { ...DEFAULT_SETTINGS, onboardingDone, ratingPromptShown });
  showNotice(app, { text: 'All data deleted' });
}
