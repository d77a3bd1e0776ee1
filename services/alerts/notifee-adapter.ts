import type notifeeModule from '@notifee/react-native';
import type { Event, NotificationSettings, TimestampTrigger } from '@notifee/react-native';
// The package's index needs the native module, so the enums come from their own files.
import { AuthorizationStatus } from '@notifee/react-native/dist/types/Notification';
import { RepeatFrequency, TriggerType } from '@notifee/react-native/dist/types/Trigger';
import { addHours } from 'date-fns/addHours';
import { alertId, occurrenceIdOf } from '@/rules/alerts/ids';
import { alertsIn } from '@/rules/alerts/runs';
import type { Clock } from '@/services/clock/clock';
import type { Alert, AlertPeriod, AlertResponse } from '@/types/alert';
import type { Permission } from '@/types/permission';
import { allFinished } from '@/utils/promises';
import type { AlertScheduler } from './alert-scheduler';
import {
  REMINDER_CATEGORY,
  TEST_NOTIFICATION,
  toNotification,
  toResponse,
} from './notifee-messages';

export type Notifee = Pick<
  typeof notifeeModule,
  | 'cancelDisplayedNotifications'
  | 'cancelTriggerNotifications'
  | 'createTriggerNotification'
  | 'displayNotification'
  | 'getDisplayedNotifications'
  | 'getNotificationSettings'
  | 'getTriggerNotificationIds'
  | 'onBackgroundEvent'
  | 'onForegroundEvent'
  | 'requestPermission'
  | 'setBadgeCount'
  | 'setNotificationCategories'
>;

const FREQUENCIES: Record<AlertPeriod, RepeatFrequency> = {
  hour: RepeatFrequency.HOURLY,
  day: RepeatFrequency.DAILY,
  week: RepeatFrequency.WEEKLY,
  once: RepeatFrequency.NONE,
};

/** Notifee refuses a timestamp that has passed by the time it checks. */
const SHORTEST_LEAD_MS = 2000;

export function createNotifeeScheduler(notifee: Notifee, clock: Clock): AlertScheduler {
  const pendingIds = (): Promise<string[]> => notifee.getTriggerNotificationIds();

  async function deliveredIds(): Promise<string[]> {
    const delivered = await notifee.getDisplayedNotifications();
    return delivered.flatMap(({ id }) => id ?? []);
  }

  async function permission(): Promise<Permission> {
    return toPermission(await notifee.getNotificationSettings());
  }

  return {
    async scheduleBatch(occurrenceId, startAt, intervalMin, count, { period, ...text }) {
      if ((await permission()) !== 'granted') return 'denied';
      await notifee.setNotificationCategories([REMINDER_CATEGORY]);
      const notification = toNotification(occurrenceId, text);
      await allFinished(
        alertsIn({ startAt, intervalMin, count, period }).map(async (alert) => {
          const id = alertId(occurrenceId, alert, text);
          const trigger = toTrigger(alert, clock.now());
          if (trigger) await notifee.createTriggerNotification({ ...notification, id }, trigger);
        }),
      );
      return 'scheduled';
    },
    async cancel(occurrenceId) {
      await notifee.cancelTriggerNotifications(idsOf(occurrenceId, await pendingIds()));
      // The widget's top-up may have swapped one for its hourly twin since they were listed.
      const twins = idsOf(occurrenceId, await pendingIds());
      if (twins.length > 0) await notifee.cancelTriggerNotifications(twins);
    },
    async clearDelivered(occurrenceId) {
      await notifee.cancelDisplayedNotifications(idsOf(occurrenceId, await deliveredIds()));
    },
    pendingCount: async () => (await pendingIds()).length,
    pendingIds,
    deliveredIds,
    permission,
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    setBadge: (count) => notifee.setBadgeCount(count),
    async sendTestAlert() {
      await notifee.displayNotification(TEST_NOTIFICATION);
    },
    onResponse: collectResponses(notifee),
  };
}

/** Null for an alert that is too close to add. An hourly one is the same trigger an hour later. */
function toTrigger({ at, period }: Alert, now: Date): TimestampTrigger | null {
  if (at.getTime() - now.getTime() < SHORTEST_LEAD_MS) {
    return period === 'hour' ? toTrigger({ at: addHours(at, 1), period }, now) : null;
  }
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: at.getTime(),
    repeatFrequency: FREQUENCIES[period],
  };
}

/** Starts listening at once, and keeps the responses until the app has launched and asks for them. */
function collectResponses(notifee: Notifee): AlertScheduler['onResponse'] {
  const waiting: AlertResponse[] = [];
  let deliver = (response: AlertResponse): unknown => waiting.push(response);

  async function handle(event: Event): Promise<void> {
    const response = toResponse(event);
    if (response) await deliver(response);
  }
  notifee.onForegroundEvent(handle);
  notifee.onBackgroundEvent(handle);

  return (listener) => {
    deliver = listener;
    for (const response of waiting.splice(0)) listener(response);
  };
}

function idsOf(occurrenceId: string, ids: string[]): string[] {
  return ids.filter((id) => occurrenceIdOf(id) === occurrenceId);
}

function toPermission({ authorizationStatus }: NotificationSettings): Permission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}
