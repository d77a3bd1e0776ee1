import { overdueMoment } from '@/rules/occurrences';
import { fromWallTime } from '@/rules/time';
import type { AlertRun, AlertText } from '@/types/alert';
import type { FocusSession } from '@/types/focus';
import type { OpenReminder } from '@/types/reminder';
import { formatMinutes, formatTime } from '@/utils/format';
import { alertId } from './ids';
import { planAlerts } from './plan';
import { toRuns } from './runs';

/** All that the scheduler should hold for one occurrence. */
export interface AlertOrder {
  occurrenceId: string;
  ids: string[];
  runs: AlertRun[];
  text: AlertText;
}

/** Puts words and ids to the plan. */
export function alertOrders(
  reminders: OpenReminder[],
  focusSession: FocusSession | null,
  now: Date,
  uses24HourClock: boolean,
): AlertOrder[] {
  const plan = planAlerts(reminders, focusSession, now);

  function order(occurrenceId: string, intervalMin: number, text: AlertText): AlertOrder {
    const alerts = plan.get(occurrenceId) ?? [];
    const ids = alerts.map((alert) => alertId(occurrenceId, alert, text.revision));
    return { occurrenceId, ids, runs: toRuns(alerts, intervalMin), text };
  }

  const orders = reminders
    .filter(({ current }) => plan.has(current.id))
    .map((open) =>
      order(open.current.id, open.reminder.alertIntervalMin, reminderText(open, uses24HourClock)),
    );
  if (focusSession && plan.has(focusSession.id)) {
    orders.push(order(focusSession.id, 0, focusEndText(focusSession)));
  }
  return orders;
}

/** The words must stay true however often they are repeated, so they never say how late it is. */
function reminderText({ reminder, current }: OpenReminder, uses24HourClock: boolean): AlertText {
  const due = `Due ${formatTime(fromWallTime(current.dueAt), uses24HourClock)}`;
  return {
    title: reminder.title,
    body: reminder.requireProof ? `${due}. Needs a photo.` : due,
    revision: reminder.revision,
    reminder: { id: reminder.id, overdueFrom: overdueMoment(current) },
  };
}

function focusEndText({ plannedMin }: FocusSession): AlertText {
  const body = `You focused for ${formatMinutes(plannedMin)}.`;
  return { title: 'Focus finished', body, revision: 1, reminder: null };
}
