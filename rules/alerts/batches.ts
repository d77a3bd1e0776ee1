import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { MAX_ALERTS_PER_OCCURRENCE } from '@/constants/limits';
import { focusEndsAt } from '@/rules/focus';
import { overdueFrom } from '@/rules/occurrences';
import type { Alert } from '@/types/alert';
import type { FocusSession } from '@/types/focus';
import type { OpenReminder } from '@/types/reminder';
import { alertAt, wouldRingEarly } from './triggers';

const FOLLOWING_DAYS = [1, 2, 3, 4, 5, 6];

/** How many alerts have fallen due since the occurrence last turned overdue. */
export function alertsDueBy({ reminder, current }: OpenReminder, now: Date): number {
  const overdueMin = (now.getTime() - overdueFrom(current).getTime()) / millisecondsInMinute;
  return overdueMin < 0 ? 0 : Math.floor(overdueMin / reminder.alertIntervalMin) + 1;
}

/** The occurrence's next few alerts, one interval apart. */
export function nextAlerts(open: OpenReminder, now: Date, count: number): Alert[] {
  const start = overdueFrom(open.current);
  const alerts: Alert[] = [];
  for (let step = alertsDueBy(open, now); alerts.length < count; step++) {
    const alert = alertAt(addMinutes(start, step * open.reminder.alertIntervalMin), now);
    if (!wouldRingEarly(alert)) alerts.push(alert);
  }
  return alerts;
}

/** The occurrence's twenty alerts, were there room for all of them. */
export function batchOf(open: OpenReminder, now: Date): Alert[] {
  const batch = nextAlerts(open, now, MAX_ALERTS_PER_OCCURRENCE);
  const comesBackDaily = batch[0].period === 'hour' || batch[0].period === 'day';
  if (comesBackDaily) return batch;
  // Nothing else would ring on the days after a distant due time.
  const start = overdueFrom(open.current);
  const followUps = FOLLOWING_DAYS.map((days) => alertAt(addDays(start, days), now));
  return [...batch.slice(0, -followUps.length), ...followUps];
}

/** The end of a session rings once, so in a doubled hour's second pass it waits for that to end. */
export function focusEndAlert(session: FocusSession): Alert {
  let at = focusEndsAt(session);
  while (wouldRingEarly({ at, period: 'once' })) at = addMinutes(at, 1);
  return { at, period: 'once' };
}
