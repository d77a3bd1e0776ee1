import { loadSettings, saveSettings } from '@/storage/settings';
import type { Settings } from '@/types/settings';
import type { App } from './app';
import { syncDiagnostics } from './diagnostics';
import { runJob } from './jobs';

export async function readSettings({ services, store }: App): Promise<void> {
  store.setState({ settings: await loadSettings(services.keyValues) });
}

/** Lets the user in even if that cannot be saved, as they may have a block to lift. */
export async function finishOnboarding(app: App): Promise<void> {
  const settings = { ...app.store.getState().settings, onboardingDone: true };
  app.store.setState({ settings });
  await runJob(app, 'settings', () => saveSettings(app.services.keyValues, settings));
}

/** Shows the change at once, and takes it back if it cannot be saved. */
export async function changeSettings(app: App, changes: Partial<Settings>): Promise<void> {
  const before = app.store.getState().settings;
  const settings = { ...before, ...changes };
  app.store.setState({ settings });
  try {
    await saveSettings(app.services.keyValues, settings);
  } catch (error) {
    app.store.setState({ settings: before });
    throw error;
  }
  if ('diagnosticsOn' in changes) syncDiagnostics(app);
}

export async function rateApp(app: App): Promise<void> {
  if (app.store.getState().settings.ratingPromptShown) return;
  await changeSettings(app, { ratingPromptShown: true });
  await app.services.device.requestRating();
}
