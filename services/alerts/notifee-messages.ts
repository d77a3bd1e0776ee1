import type {
  Event,
  Notification,
  NotificationIOS,
  IOSNotificationCategory,
} from '@notifee/react-native';
import { EventType } from '@notifee/react-native/dist/types/Notification';
import type { AlertResponse, AlertText } from '@/types/alert';

/** Both actions open the app, because a launch in the background may run no JavaScript. */
export const REMINDER_CATEGORY: IOSNotificationCategory = {
  id: 'reminder',
  actions: [
    { id: 'done', title: 'Done', foreground: true },
    { id: 'snooze', title: 'Snooze', foreground: true },
  ],
};

const AUDIBLE: NotificationIOS = { sound: 'default', interruptionLevel: 'timeSensitive' };

export const TEST_NOTIFICATION: Notification = {
  id: 'test',
  title: 'This is a test alert',
  body: 'No sound? Turn off Silent Mode and turn the ringer up.',
  ios: AUDIBLE,
};

export function toNotification(occurrenceId: string, text: AlertText): Notification {
  const { title, body, reminder } = text;
  if (!reminder) return { title, body, data: { focusSessionId: occurrenceId }, ios: AUDIBLE };

  const ios = { ...AUDIBLE, categoryId: REMINDER_CATEGORY.id, threadId: reminder.id };
  if (text.marksIcon) ios.badgeCount = 1;
  const data = { reminderId: reminder.id, occurrenceId, overdueFrom: reminder.overdueFrom };
  return { title, body, data, ios };
}

export function toResponse({ type, detail }: Event): AlertResponse | null {
  if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return null;
  const { reminderId, occurrenceId, focusSessionId } = detail.notification?.data ?? {};
  if (focusSessionId) return { action: 'openFocus' };
  if (typeof reminderId !== 'string' || typeof occurrenceId !== 'string') return null;

  const pressed = detail.pressAction?.id;
  const action = pressed === 'done' || pressed === 'snooze' ? pressed : 'open';
  return { action, reminderId, occurrenceId };
}
