import type { AlertScheduler } from './alerts/alert-scheduler';
import type { Billing } from './billing/billing';
import type { Clock } from './clock/clock';
import type { Database } from './database/database';
import type { Device } from './device/device';
import type { Diagnostics } from './diagnostics/diagnostics';
import type { KeyValues } from './key-values/key-values';
import type { LiveActivities } from './live-activities/live-activities';
import type { Photos } from './photos/photos';
import type { Shield } from './shield/shield';
import type { Widgets } from './widgets/widgets';

/** Everything outside the app. An entry point builds these and hands them in. */
export interface Services {
  clock: Clock;
  device: Device;
  openDatabase(): Database;
  keyValues: KeyValues;
  alerts: AlertScheduler;
  shield: Shield;
  photos: Photos;
  widgets: Widgets;
  liveActivities: LiveActivities;
  billing: Billing;
  diagnostics: Diagnostics;
}
