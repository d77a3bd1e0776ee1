import type { App } from '@/actions/app';
import { MAX_PENDING_ALERTS } from '@/constants/limits';
import { idsByOccurrence, occurrenceIdOf, sameIds } from '@/rules/alerts/ids';
import { alertOrders, type AlertOrder } from '@/rules/alerts/orders';
import { isOverdue } from '@/rules/urgency';
import type { AlertScheduler } from '@/services/alerts/alert-scheduler';
import type { OpenReminder } from '@/types/reminder';
import { allFinished } from '@/utils/promises';

export async function syncAlerts({ services: { alerts }, store }: App): Promise<void> {
  const { reminders, focusSession, now, uses24HourClock } = store.getState();
  const overdue = reminders.filter(isOverdue);
  try {
    await allFinished([
      matchPending(alerts, alertOrders(reminders, focusSession, now, uses24HourClock)),
      clearStaleDelivered(alerts, overdue),
    ]);
    await alerts.setBadge(overdue.length);
  } finally {
    store.setState({ pendingAlertIds: await alerts.pendingIds() });
  }
}

/**
 * Leaves alone each occurrence whose alerts are right. The others are replaced one by one, so that a
 * failure silences one at most. Those that give up places go before those that need more.
 */
async function matchPending(alerts: AlertScheduler, orders: AlertOrder[]): Promise<void> {
  const pending = idsByOccurrence(await alerts.pendingIds());
  const heldBy = ({ occurrenceId }: AlertOrder): string[] => pending.get(occurrenceId) ?? [];
  const growthOf = (order: AlertOrder): number => order.ids.length - heldBy(order).length;

  const unwanted = [...pending.keys()].filter(
    (id) => !orders.some((order) => order.occurrenceId === id),
  );
  const wrong = orders.filter((order) => !sameIds(order.ids, heldBy(order)));

  await allFinished(unwanted.map((occurrenceId) => alerts.cancel(occurrenceId)));
  for (const order of wrong.sort((a, b) => growthOf(a) - growthOf(b))) await replace(alerts, order);
}

async function replace(
  alerts: AlertScheduler,
  { occurrenceId, ids, runs, text }: AlertOrder,
): Promise<void> {
  await alerts.cancel(occurrenceId);
  // The widget can add alerts too, and past its limit iOS would drop some without a word.
  if ((await alerts.pendingCount()) + ids.length > MAX_PENDING_ALERTS) {
    throw new Error('iOS holds more alerts than were planned');
  }
  for (const { startAt, intervalMin, count, period } of runs) {
    const outcome = await alerts.scheduleBatch(occurrenceId, startAt, intervalMin, count, {
      ...text,
      period,
    });
    if (outcome === 'denied') return;
  }
}

/** A delivered alert is stale once its occurrence is snoozed or closed. */
async function clearStaleDelivered(alerts: AlertScheduler, overdue: OpenReminder[]): Promise<void> {
  const stale = new Set((await alerts.deliveredIds()).map(occurrenceIdOf));
  for (const { current } of overdue) stale.delete(current.id);
  await allFinished([...stale].map((occurrenceId) => alerts.clearDelivered(occurrenceId)));
}
