import type { App } from '@/actions/app';
import { runJob } from '@/actions/jobs';
import { MAX_PENDING_ALERTS } from '@/constants/limits';
import { alertsDueBy } from '@/rules/alerts/batches';
import { occurrenceIdOf } from '@/rules/alerts/ids';
import { alertOrders, type AlertOrder } from '@/rules/alerts/orders';
import { isOverdue } from '@/rules/urgency';
import type { AlertScheduler } from '@/services/alerts/alert-scheduler';
import { saveAlertRecord } from '@/storage/occurrences';
import { inTransaction } from '@/storage/sql';
import type { OpenReminder } from '@/types/reminder';
import { allFinished } from '@/utils/promises';

export async function syncAlerts(app: App): Promise<void> {
  const { alerts } = app.services;
  const { reminders, focusSession, now, uses24HourClock } = app.store.getState();
  const overdue = reminders.filter(isOverdue);

  try {
    await allFinished([
      replacePending(alerts, alertOrders(reminders, focusSession, now, uses24HourClock)),
      clearStaleDelivered(alerts, overdue),
    ]);
    await alerts.setBadge(overdue.length);
  } finally {
    app.store.setState({ pendingAlertIds: await alerts.pendingIds() });
  }
  await runJob(app, 'saving', recordAlerts);
}

/** Leaves alone each occurrence whose alerts are right, and cancels before it adds. */
async function replacePending(alerts: AlertScheduler, orders: AlertOrder[]): Promise<void> {
  const pending = byOccurrence(await alerts.pendingIds());
  const toCancel = new Set(pending.keys());
  const toAdd: AlertOrder[] = [];
  for (const order of orders) {
    if (sameIds(order.ids, pending.get(order.occurrenceId) ?? []))
      toCancel.delete(order.occurrenceId);
    else toAdd.push(order);
  }

  await allFinished([...toCancel].map((occurrenceId) => alerts.cancel(occurrenceId)));
  const adding = toAdd.flatMap(({ ids }) => ids).length;
  if ((await alerts.pendingCount()) + adding > MAX_PENDING_ALERTS) {
    throw new Error('iOS still holds alerts that were cancelled');
  }
  await allFinished(
    toAdd.flatMap(({ occurrenceId, runs, text }) =>
      runs.map(({ startAt, intervalMin, count, period }) =>
        alerts.scheduleBatch(occurrenceId, startAt, intervalMin, count, { ...text, period }),
      ),
    ),
  );
}

/** A delivered alert is stale once its occurrence is snoozed or closed. */
async function clearStaleDelivered(alerts: AlertScheduler, overdue: OpenReminder[]): Promise<void> {
  const stale = new Set((await alerts.deliveredIds()).map(occurrenceIdOf));
  for (const { current } of overdue) stale.delete(current.id);
  await allFinished([...stale].map((occurrenceId) => alerts.clearDelivered(occurrenceId)));
}

/** Only for occurrences that hold alerts, or just did: there may be thousands of others. */
function recordAlerts({ db, store }: App): void {
  const { reminders, pendingAlertIds, now } = store.getState();
  const pending = byOccurrence(pendingAlertIds);
  inTransaction(db, () => {
    for (const open of reminders) {
      const { current } = open;
      if (!pending.has(current.id) && current.notificationIds.length === 0) continue;
      const notificationIds = pending.get(current.id) ?? [];
      const alertCount = isOverdue(open) ? alertsDueBy(open, now) : current.alertCount;
      if (alertCount === current.alertCount && sameIds(notificationIds, current.notificationIds))
        continue;
      saveAlertRecord(db, { id: current.id, notificationIds, alertCount });
    }
  });
}

function byOccurrence(ids: string[]): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const id of ids) {
    const occurrenceId = occurrenceIdOf(id);
    groups.set(occurrenceId, [...(groups.get(occurrenceId) ?? []), id]);
  }
  return groups;
}

function sameIds(some: string[], others: string[]): boolean {
  return some.length === others.length && some.every((id) => others.includes(id));
}
