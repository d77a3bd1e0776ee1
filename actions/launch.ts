import { addSeconds } from 'date-fns/addSeconds';
import type { Services } from '@/services/services';
import { loadEntitlement } from '@/storage/entitlement';
import { migrate } from '@/storage/migrations';
import { loadSettings } from '@/storage/settings';
import { respondToAlert } from './alert-responses';
import type { App } from './app';
import { syncDiagnostics } from './diagnostics';
import { runJob } from './jobs';
import { removeStrayPhotos } from './photo-files';
import { createAppStore } from './store';
import { refreshEntitlement, watchEntitlement } from './subscription';
import { syncRows } from './sync/rows';
import { sync, syncServices } from './sync/sync';

/** Notifee reports the tap that brought the app forward a second late, and a reload would lose it. */
const TAP_ARRIVAL_SECONDS = 2;

/** Resolves as soon as there is something to show. Rejects if the stored data cannot be read. */
export async function launch(services: Services): Promise<App> {
  const db = services.openDatabase();
  migrate(db);
  const [settings, entitlement] = await Promise.all([
    loadSettings(services.keyValues),
    loadEntitlement(services.keyValues),
  ]);
  const store = createAppStore({ now: services.clock.now(), settings, entitlement });
  const app: App = { services, db, store, synced: Promise.resolve(), cancelTimedSync: () => {} };
  syncRows(app);

  void syncServices(app);
  void runLaunchJobs(app);
  services.alerts.onResponse((response) => respondToAlert(app, response));
  services.device.onForeground(() => sync(app));
  watchEntitlement(app);
  watchZone(app);
  return app;
}

export async function retryJobs(app: App): Promise<void> {
  await sync(app);
  await runLaunchJobs(app);
}

async function runLaunchJobs(app: App): Promise<void> {
  await Promise.all([
    runJob(app, 'subscription', refreshEntitlement),
    runJob(app, 'diagnostics', syncDiagnostics),
    runJob(app, 'photos', tidyPhotos),
    runJob(app, 'backups', () => app.services.device.excludeDataFromBackups()),
  ]);
}

/** Waits for the first sync, so that listing thousands of files does not hold up the first screen. */
async function tidyPhotos(app: App): Promise<void> {
  await app.synced;
  if (app.store.getState().openDrafts === 0) removeStrayPhotos(app);
}

/** Hermes keeps the zone that it started in, so after travel the JavaScript has to be reloaded. */
function watchZone({ services: { clock, device }, store }: App): void {
  const launchZone = device.zone();
  device.onForeground(() => {
    if (device.zone() === launchZone) return;
    clock.at(addSeconds(clock.now(), TAP_ARRIVAL_SECONDS), () =>
      store.setState({ zoneIsStale: true }),
    );
  });
}
