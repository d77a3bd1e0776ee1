import { addDays } from 'date-fns/addDays';
import type { Handset } from '@/test/phone';

export function alertVerbs({ act, iphone, now, leaveClosedUntil }: Handset) {
  const centre = iphone.notificationCentre;
  const isFor =
    (id?: string) =>
    ({ notification }) =>
      !id || notification.data?.reminderId === id;

  return {
    /** Every moment at which the reminder has rung. */
    rings: (id?: string) => centre.rings.filter(isFor(id)).map(({ at }) => at),
    /** Closes the app for over a week, and gives the first ring in that time. */
    async nextRing(id?: string) {
      const earlier = centre.rings.length;
      await leaveClosedUntil(addDays(now(), 8));
      return centre.rings.slice(earlier).find(isFor(id))?.at;
    },
    lastAlert: (id?: string) => centre.rings.findLast(isFor(id))!.notification,
    deliveredAlerts: (id?: string) => [...centre.delivered.values()].filter(isFor(id)),
    pendingAlerts: (id?: string) => [...centre.pending.values()].filter(isFor(id)),
    /** Taps the reminder's latest alert, or one of its buttons. */
    tapAlert: (id?: string, button?: 'done' | 'snooze') =>
      act(() => centre.respond(centre.rings.findLast(isFor(id))!.notification, button)),
  };
}
