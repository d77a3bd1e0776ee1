import { addSeconds } from 'date-fns/addSeconds';
import type { App } from '@/actions/app';
import { markJobDone, markJobFailed, runJob } from '@/actions/jobs';
import { awaitsReload } from '@/actions/zone';
import { nextChangeAt } from '@/rules/next-change';
import { inTransaction } from '@/storage/sql';
import { Refusal } from '@/utils/errors';
import { syncAlertRecords } from './alert-records';
import { syncAlerts } from './alerts';
import { syncHolds } from './holds';
import { syncLiveActivities } from './live-activities';
import { syncNotificationAccess, syncScreenTimeAccess } from './permissions';
import { syncRows } from './rows';
import { syncWidgets } from './widgets';

/** Time for iOS to deliver the alert at a due time before the alerts are planned afresh. */
const DELIVERY_SECONDS = 3;

/** How every action writes: one transaction, then a sync. */
export function commit(app: App, write: () => void): void {
  // An open draft holds the reload back, and must still be saveable.
  if (awaitsReload(app) && app.store.getState().openDrafts === 0) {
    throw new Refusal('Dogged is moving to your new time zone. Try again in a moment.');
  }
  inTransaction(app.db, write);
  void sync(app);
}

/** Updates the screens at once, then makes the phone match. Failures show as banners. */
export async function sync(app: App): Promise<void> {
  if (awaitsReload(app)) return;
  try {
    syncRows(app);
    markJobDone(app, 'reading');
  } catch (error) {
    // Planning from rows that could not be read would undo what iOS was rightly told before.
    markJobFailed(app, 'reading', error);
    return;
  }
  await syncServices(app);
}

/** Hands iOS everything that should happen if the app never runs again. Runs never overlap. */
export function syncServices(app: App): Promise<void> {
  syncAgainAtNextChange(app);
  app.synced = app.synced.then(async () => {
    await runJob(app, 'notificationAccess', syncNotificationAccess);
    await runJob(app, 'alerts', syncAlerts);
    await runJob(app, 'alertRecords', syncAlertRecords);
    await runJob(app, 'screenTimeAccess', syncScreenTimeAccess);
    await runJob(app, 'blocking', syncHolds);
    await runJob(app, 'liveActivities', syncLiveActivities);
    await runJob(app, 'widgets', syncWidgets);
  });
  return app.synced;
}

function syncAgainAtNextChange(app: App): void {
  const { clock } = app.services;
  const { reminders, focusSession, now } = app.store.getState();
  const changeAt = nextChangeAt(reminders, focusSession, now);

  app.cancelTimedSync();
  const cancelRows = clock.at(changeAt, () => runJob(app, 'reading', syncRows));
  const cancelSync = clock.at(addSeconds(changeAt, DELIVERY_SECONDS), () => sync(app));
  app.cancelTimedSync = () => {
    cancelRows();
    cancelSync();
  };
}
