import { loadSettings, saveSettings } from '@/storage/settings';
import type { Settings } from '@/types/settings';
import type { App } from './app';
import { syncDiagnostics } from './diagnostics';
import { markJobDone, runJob } from './jobs';

/** Never sends the user back to an onboarding that they have just finished. */
export async function readSettings({ services, store }: App): Promise<void> {
  const stored = await loadSettings(services.keyValues);
  const onboardingDone = stored.onboardingDone || store.getState().settings.onboardingDone;
  store.setState({ settings: { ...stored, onboardingDone } });
}

/** Lets the user in even if that cannot be saved, as they may have a block to lift. */
export async function finishOnboarding(app: App): Promise<void> {
  app.store.setState(({ settings }) => ({ settings: { ...settings, onboardingDone: true } }));
  await runJob(app, 'settings', () => changeSettings(app, { onboardingDone: true }));
}

/** Shows the change at once, and takes it back if it cannot be saved. */
export async function changeSettings(app: App, changes: Partial<Settings>): Promise<void> {
  // Defaults that stand in for unread settings must not be saved over them.
  if ('settings' in app.store.getState().failedJobs) await readSettings(app);
  const before = app.store.getState().settings;
  const settings = { ...before, ...changes };
  app.store.setState({ settings });
  try {
    await saveSettings(app.services.keyValues, settings);
  } catch (error) {
    app.store.setState({ settings: before });
    throw error;
  }
  markJobDone(app, 'settings');
  if ('diagnosticsOn' in changes) syncDiagnostics(app);
}

export async function rateApp(app: App): Promise<void> {
  if (app.store.getState().settings.ratingPromptShown) return;
  await changeSettings(app, { ratingPromptShown: true });
  await app.services.device.requestRating();
}
