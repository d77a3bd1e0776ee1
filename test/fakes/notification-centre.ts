import type {
  Event,
  Notification,
  NotificationSettings,
  TimestampTrigger,
} from '@notifee/react-native';
import { AuthorizationStatus, EventType } from '@notifee/react-native/dist/types/Notification';
import validateIOSCategory from '@notifee/react-native/dist/validators/validateIOSCategory';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import type { Notifee } from '@/services/alerts/notifee-adapter';
import { toCalendarTrigger, type CalendarTrigger } from './calendar-trigger';
import type { FakeClock } from './clock';
import { createFakePermission, type FakePermission } from './permission';

const STATUSES = {
  granted: AuthorizationStatus.AUTHORIZED,
  denied: AuthorizationStatus.DENIED,
  undetermined: AuthorizationStatus.NOT_DETERMINED,
};

interface Ring {
  at: Date;
  notification: Notification;
}

export interface FakeNotificationCentre extends Notifee {
  permission: FakePermission;
  pending: Map<string, { notification: Notification; trigger: CalendarTrigger }>;
  /** What Notification Centre lists. Each ring of a repeat replaces the one before. */
  delivered: Map<string, Ring>;
  rings: Ring[];
  badge(): number;
  /** Taps a notification, or one of the action buttons that its category gives it. */
  respond(notification: Notification, actionId?: string): void;
}

/** iOS's notification centre as Notifee presents it. It throws where Dogged's budget is broken. */
export function createFakeNotificationCentre(clock: FakeClock): FakeNotificationCentre {
  const permission = createFakePermission();
  const pending: FakeNotificationCentre['pending'] = new Map();
  const delivered = new Map<string, Ring>();
  const rings: Ring[] = [];
  const buttons = new Map<string | undefined, string[]>();
  let badge = 0;
  let observer: (event: Event) => void;

  function ring({ at, notification }: Ring): void {
    if (permission.status !== 'granted') return;
    rings.push({ at, notification });
    delivered.set(notification.id!, { at, notification });
    badge = notification.ios?.badgeCount ?? badge;
  }

  clock.onAdvance((from, to) => {
    const due: Ring[] = [];
    for (const [id, { notification, trigger }] of pending) {
      const firings = trigger.firingsBetween(from, to);
      due.push(...firings.map((at) => ({ at, notification })));
      if (firings.length > 0 && !trigger.repeats) pending.delete(id);
    }
    due.sort((a, b) => a.at.getTime() - b.at.getTime()).forEach(ring);
  });

  function checkBudget({ id, data }: Notification): void {
    const others = [...pending.values()].filter(({ notification }) => notification.id !== id);
    const siblings = others.filter(
      ({ notification }) => notification.data?.occurrenceId === data?.occurrenceId,
    );
    if (others.length >= 60) throw new Error('More than 60 alerts pending');
    if (siblings.length >= 20) throw new Error('More than 20 alerts pending for one occurrence');
  }

  function settings(): NotificationSettings {
    return { authorizationStatus: STATUSES[permission.status] } as NotificationSettings;
  }

  return {
    permission,
    pending,
    delivered,
    rings,
    badge: () => badge,
    respond(notification, actionId) {
      if (actionId && !buttons.get(notification.ios?.categoryId)?.includes(actionId)) {
        throw new Error(`The notification has no ${actionId} button`);
      }
      const type = actionId ? EventType.ACTION_PRESS : EventType.PRESS;
      observer({ type, detail: { notification, pressAction: { id: actionId ?? 'default' } } });
    },

    async createTriggerNotification(notification, trigger: TimestampTrigger) {
      validateNotification(notification);
      // The validator reads the real clock, so it is shown the same lead on that.
      validateTrigger({
        ...trigger,
        timestamp: Date.now() + trigger.timestamp - clock.now().getTime(),
      });
      checkBudget(notification);
      pending.set(notification.id!, { notification, trigger: toCalendarTrigger(trigger) });
      return notification.id!;
    },
    async displayNotification(notification) {
      validateNotification(notification);
      ring({ at: clock.now(), notification });
      return notification.id!;
    },
    async setNotificationCategories(categories) {
      for (const { id, actions = [] } of categories.map(validateIOSCategory)) {
        buttons.set(
          id,
          actions.map((action) => action.id),
        );
      }
    },
    cancelTriggerNotifications: async (ids = [...pending.keys()]) =>
      ids.forEach((id) => pending.delete(id)),
    cancelDisplayedNotifications: async (ids = [...delivered.keys()]) =>
      ids.forEach((id) => delivered.delete(id)),
    getTriggerNotificationIds: async () => [...pending.keys()],
    getDisplayedNotifications: async () =>
      [...delivered].map(([id, { notification }]) => ({
        id,
        notification,
        trigger: {} as TimestampTrigger,
      })),
    getNotificationSettings: async () => settings(),
    async requestPermission() {
      permission.ask();
      return settings();
    },
    async setBadgeCount(count) {
      badge = count;
    },
    onForegroundEvent(listener) {
      observer = listener;
      return () => {};
    },
    onBackgroundEvent() {},
  };
}
