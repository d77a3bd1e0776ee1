import type { App } from '@/actions/app';
import { alertsDueBy } from '@/rules/alerts/batches';
import { idsByOccurrence, sameIds } from '@/rules/alerts/ids';
import { isOverdue } from '@/rules/urgency';
import { saveAlertRecord } from '@/storage/occurrences';
import { inTransaction } from '@/storage/sql';

/** Only for occurrences that hold alerts, or just did: there may be thousands of others. */
export function syncAlertRecords({ db, store }: App): void {
  const { reminders, pendingAlertIds, now } = store.getState();
  const pending = idsByOccurrence(pendingAlertIds);

  inTransaction(db, () => {
    for (const open of reminders) {
      const { current } = open;
      if (!pending.has(current.id) && current.notificationIds.length === 0) continue;
      const notificationIds = pending.get(current.id) ?? [];
      const alertCount = isOverdue(open) ? alertsDueBy(open, now) : current.alertCount;
      const isRecorded =
        alertCount === current.alertCount && sameIds(notificationIds, current.notificationIds);
      if (!isRecorded) saveAlertRecord(db, { id: current.id, notificationIds, alertCount });
    }
  });
}
