import type { Database as SqlJsDatabase } from 'sql.js';
import { createFakeBilling, type FakeBilling } from '@/dev/fake-billing';
import { createNotifeeScheduler } from '@/services/alerts/notifee-adapter';
import type { Database } from '@/services/database/database';
import { createDiagnostics } from '@/services/diagnostics/metric-kit-adapter';
import { createLiveActivities } from '@/services/live-activities/activity-kit-adapter';
import { createPhotos } from '@/services/photos/expo-adapter';
import type { Services } from '@/services/services';
import { createScreenTimeShield } from '@/services/shield/screen-time-adapter';
import { createWidgets } from '@/services/widgets/widget-kit-adapter';
import { createFakeActivityKit, type FakeActivityKit } from './activity-kit';
import { createFakeCamera, type FakeCamera } from './camera';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeCrashLog, type FakeCrashLog } from './crash-log';
import { createSqlJsDatabase } from './database';
import { createFakeDevice, type FakeDevice } from './device';
import { createFakeKeyValues, type FakeKeyValues } from './key-values';
import { createFakeNotificationCentre, type FakeNotificationCentre } from './notification-centre';
import { createFakeScreenTime, type FakeScreenTime } from './screen-time';
import { createFakeWidgetKit, type FakeWidgetKit } from './widget-kit';

/** The parts of an iPhone that Dogged touches. They outlive the app, as the real ones do. */
export interface FakeIphone {
  clock: FakeClock;
  device: FakeDevice;
  database: Database;
  keyValues: FakeKeyValues;
  notificationCentre: FakeNotificationCentre;
  screenTime: FakeScreenTime;
  camera: FakeCamera;
  widgetKit: FakeWidgetKit;
  activityKit: FakeActivityKit;
  billing: FakeBilling;
  crashLog: FakeCrashLog;
}

/** A phone on which Dogged has just been installed: nothing permitted, nothing bought. */
export function createFakeIphone(sqlite: SqlJsDatabase, now: Date): FakeIphone {
  const clock = createFakeClock(now);
  return {
    clock,
    device: createFakeDevice(),
    database: createSqlJsDatabase(sqlite),
    keyValues: createFakeKeyValues(),
    notificationCentre: createFakeNotificationCentre(clock),
    screenTime: createFakeScreenTime(clock),
    camera: createFakeCamera(),
    widgetKit: createFakeWidgetKit(clock),
    activityKit: createFakeActivityKit(clock),
    billing: createFakeBilling(clock),
    crashLog: createFakeCrashLog(),
  };
}

/** The real adapters, on top of the fakes. */
export function servicesOn(iphone: FakeIphone): Services {
  const { clock, device, keyValues, billing } = iphone;
  return {
    clock,
    device,
    keyValues,
    billing,
    openDatabase: () => iphone.database,
    alerts: createNotifeeScheduler(iphone.notificationCentre, clock),
    shield: createScreenTimeShield(iphone.screenTime),
    photos: createPhotos(iphone.camera.libraries),
    widgets: createWidgets(iphone.widgetKit),
    liveActivities: createLiveActivities(iphone.activityKit),
    diagnostics: createDiagnostics(iphone.crashLog, iphone.crashLog.errorUtils),
  };
}
