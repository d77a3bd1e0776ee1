import type { Services } from '@/services/services';
import { migrate } from '@/storage/migrations';
import { respondToAlert, respondToWaitingAlerts } from './alert-responses';
import type { App } from './app';
import { syncDiagnostics } from './diagnostics';
import { runJob } from './jobs';
import { tidyPhotos } from './photo-files';
import { changeSettings, readSettings } from './settings';
import { createAppStore } from './store';
import { refreshEntitlement, readCachedEntitlement, watchEntitlement } from './subscription';
import { syncRows } from './sync/rows';
import { sync, syncServices } from './sync/sync';

/** Resolves as soon as there is something to show. Rejects if the database cannot be read. */
export async function launch(services: Services): Promise<App> {
  const db = services.openDatabase();
  migrate(db);
  const store = createAppStore(services.clock.now());
  const app: App = { services, db, store, synced: Promise.resolve(), cancelTimedSync: () => {} };
  await Promise.all([
    runJob(app, 'settings', readSettings),
    runJob(app, 'subscription', readCachedEntitlement),
  ]);
  syncRows(app);

  void syncServices(app);
  void runLaunchJobs(app);
  services.alerts.onResponse((response) => respondToAlert(app, response));
  services.device.onForeground(() => sync(app));
  watchEntitlement(app);
  return app;
}

/** Does again all that a launch does, for the Retry on a failed job's banner. */
export async function retryJobs(app: App): Promise<void> {
  await runJob(app, 'settings', () => changeSettings(app, {}));
  await sync(app);
  await runLaunchJobs(app);
}

async function runLaunchJobs(app: App): Promise<void> {
  await Promise.all([
    runJob(app, 'waitingAlert', respondToWaitingAlerts),
    runJob(app, 'subscription', refreshEntitlement),
    runJob(app, 'diagnostics', syncDiagnostics),
    runJob(app, 'photos', tidyPhotos),
    runJob(app, 'backups', () => app.services.device.excludeDataFromBackups()),
  ]);
}
