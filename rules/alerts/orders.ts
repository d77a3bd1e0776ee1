import { overdueMoment } from '@/rules/occurrences';
import { fromWallTime } from '@/rules/time';
import { comingDue, isOverdue } from '@/rules/urgency';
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
    const ids = alerts.map((alert) => alertId(occurrenceId, alert, text));
    return { occurrenceId, ids, runs: toRuns(alerts, intervalMin), text };
  }

  const placed = reminders.filter(({ current }) => plan.has(current.id));
  // An alert can set the badge only to a fixed number, which must never lower a count from sync.
  const firstToComeDue = reminders.some(isOverdue) ? undefined : comingDue(placed).at(0);
  const orders = placed.map((open) => {
    const text = reminderText(open, uses24HourClock, open === firstToComeDue);
    return order(open.current.id, open.reminder.alertIntervalMin, text);
  });
  if (focusSession && plan.has(focusSession.id)) {
    orders.push(order(focusSession.id, 0, focusEndText(focusSession)));
  }
  return orders;
}

/** The words must stay true however often they are repeated, so they never say how late it is. */
function reminderText(
  { reminder, current }: OpenReminder,
  uses24HourClock: boolean,
  marksIcon: boolean,
): AlertText {
  const due = `Due ${formatTime(fromWallTime(current.dueAt), uses24HourClock)}`;
  return {
    title: reminder.title,
    body: reminder.requireProof ? `${due}. Needs a photo.` : due,
    revision: reminder.revision,
    marksIcon,
    reminder: { id: reminder.id, overdueFrom: overdueMoment(current) },
  };
}

function focusEndText({ plannedMin }: FocusSession): AlertText {
  const body = `You focused for ${formatMinutes(plannedMin)}.`;
  return { title: 'Focus finished', body, revision: 1, marksIcon: false, reminder: null };
}
