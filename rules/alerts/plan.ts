import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { MAX_PENDING_ALERTS } from '@/constants/limits';
import { overdueFrom } from '@/rules/occurrences';
import { repeatsBetween } from '@/rules/repeats';
import { fromWallTime } from '@/rules/time';
import { isOverdue, soonestFirst } from '@/rules/urgency';
import type { Alert } from '@/types/alert';
import type { FocusSession } from '@/types/focus';
import type { OpenReminder } from '@/types/reminder';
import { batchOf, focusEndAlert, nextAlerts } from './batches';
import { Places, type Candidate } from './places';
import { alertAt } from './triggers';

const ALL = MAX_PENDING_ALERTS;
const HALF = MAX_PENDING_ALERTS / 2;
/** Up to this many reminders, giving each a place costs hardly any follow-up alerts. */
const SHORT_LIST = 20;

type AlertsOf = (open: OpenReminder) => Alert[];

/**
 * Shares out the 60 pending alerts, by occurrence (or focus session) id. A first alert comes before
 * anyone's twentieth; docs/alerts.md gives the order as a table.
 */
export function planAlerts(
  reminders: OpenReminder[],
  focusSession: FocusSession | null,
  now: Date,
): Map<string, Alert[]> {
  // With 60 places, only the 60 next due and the 60 most recently overdue can win one.
  const overdue = newestFirst(reminders.filter(isOverdue)).slice(0, ALL);
  const contenders = [...new Set([...byNextDueTime(reminders).slice(0, ALL), ...overdue])];
  const near = contenders.filter(({ current }) => overdueFrom(current) <= addHours(now, 24));

  const nth =
    (position: number): AlertsOf =>
    (open) =>
      nextAlerts(open, now, position).slice(-1);
  const dueWithin =
    (days: number): AlertsOf =>
    (open) =>
      dueTimeAlerts(open, now, addHours(now, 24 * days));

  const places = new Places();
  function fill(limit: number, among: OpenReminder[], alertsOf: AlertsOf): void {
    if (places.used >= limit) return;
    const candidates = among.flatMap((open) =>
      alertsOf(open).map((alert): Candidate => ({ occurrenceId: open.current.id, alert })),
    );
    for (const candidate of soonestFirst(candidates, ({ alert }) => alert.at)) {
      places.offer(candidate, limit);
    }
  }

  if (focusSession?.state === 'running') {
    places.offer({ occurrenceId: focusSession.id, alert: focusEndAlert(focusSession) }, ALL);
  }
  fill(ALL, contenders, dueWithin(1));
  for (const open of overdue) fill(ALL, [open], nth(1));
  fill(HALF, near, nth(2));
  fill(HALF, near, nth(3));
  fill(ALL, contenders, dueWithin(3));
  fill(HALF, contenders, dueWithin(7));
  fill(reminders.length <= SHORT_LIST ? ALL : HALF, contenders, nth(1));
  fill(ALL, contenders, (open) => batchOf(open, now));
  return places.byOccurrence;
}

/** One alert for each due time or snooze end up to `until`. Due times inside a snooze get none. */
function dueTimeAlerts(open: OpenReminder, now: Date, until: Date): Alert[] {
  const start = overdueFrom(open.current);
  if (start > until) return [];
  const after = max([now, start, fromWallTime(open.current.dueAt)]);
  const repeats = repeatsBetween(open.reminder, after, until).map((at) => alertAt(at, now));
  return start > now ? [...nextAlerts(open, now, 1), ...repeats] : repeats;
}

/** Those with a due time or snooze end still to come, which an overdue repeat has too. */
function byNextDueTime(reminders: OpenReminder[]): OpenReminder[] {
  const withTimeToCome = reminders.filter((open) => !isOverdue(open) || open.next);
  return soonestFirst(withTimeToCome, (open) =>
    isOverdue(open) && open.next ? fromWallTime(open.next.dueAt) : overdueFrom(open.current),
  );
}

function newestFirst(overdue: OpenReminder[]): OpenReminder[] {
  return soonestFirst(overdue, ({ current }) => overdueFrom(current)).reverse();
}
