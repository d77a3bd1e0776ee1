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
import { batchOf, focusEndAlert } from './batches';
import { Places, type Candidate } from './places';
import { alertAt } from './triggers';

const ALL = MAX_PENDING_ALERTS;
const HALF = MAX_PENDING_ALERTS / 2;

interface Contender extends OpenReminder {
  batch: Candidate[];
}

/**
 * Shares out the 60 pending alerts, by occurrence (or focus session) id. A first alert comes before
 * anyone's twentieth; docs/alerts.md gives the order as a table.
 */
export function planAlerts(
  reminders: OpenReminder[],
  focusSession: FocusSession | null,
  now: Date,
): Map<string, Alert[]> {
  const all = contenders(reminders, now);
  const overdue = newestFirst(all.filter(isOverdue));
  const tomorrow = addHours(now, 24);
  const near = all.filter(({ current }) => overdueFrom(current) <= tomorrow);
  const dueWithinDays = (days: number): Candidate[] =>
    byTime(all.flatMap((open) => dueTimeAlerts(open, now, addHours(now, 24 * days))));

  const places = new Places();
  function fill(limit: number, candidates: () => Candidate[]): void {
    if (places.used >= limit) return;
    for (const candidate of candidates()) places.offer(candidate, limit);
  }

  if (focusSession?.state === 'running') {
    places.offer({ occurrenceId: focusSession.id, alert: focusEndAlert(focusSession) }, ALL);
  }
  fill(ALL, () => dueWithinDays(1));
  fill(ALL, () => overdue.map(({ batch }) => batch[0]));
  fill(HALF, () => byTime(near.map(({ batch }) => batch[1])));
  fill(HALF, () => byTime(near.map(({ batch }) => batch[2])));
  fill(ALL, () => dueWithinDays(3));
  fill(HALF, () => byTime([...dueWithinDays(7), ...all.map(({ batch }) => batch[0])]));
  fill(ALL, () => byTime(all.flatMap(({ batch }) => batch)));
  return places.byOccurrence;
}

/** With 60 places, only the 60 next due and the 60 most recently overdue can win one. */
function contenders(reminders: OpenReminder[], now: Date): Contender[] {
  const withTimeToCome = reminders.filter((open) => !isOverdue(open) || open.next);
  const nextDue = soonestFirst(withTimeToCome, (open) =>
    isOverdue(open) && open.next ? fromWallTime(open.next.dueAt) : overdueFrom(open.current),
  );
  const lastOverdue = newestFirst(reminders.filter(isOverdue));

  return [...new Set([...nextDue.slice(0, ALL), ...lastOverdue.slice(0, ALL)])].map((open) => ({
    ...open,
    batch: batchOf(open, now).map((alert) => ({ occurrenceId: open.current.id, alert })),
  }));
}

/** One alert for each due time or snooze end up to `until`. Due times inside a snooze get none. */
function dueTimeAlerts(
  { reminder, current, batch }: Contender,
  now: Date,
  until: Date,
): Candidate[] {
  const start = overdueFrom(current);
  if (start > until) return [];
  const repeats = repeatsBetween(
    reminder,
    max([now, start, fromWallTime(current.dueAt)]),
    until,
  ).map((at) => ({ occurrenceId: current.id, alert: alertAt(at, now) }));
  return start > now ? [batch[0], ...repeats] : repeats;
}

function newestFirst<Open extends OpenReminder>(overdue: Open[]): Open[] {
  return soonestFirst(overdue, ({ current }) => overdueFrom(current)).reverse();
}

function byTime(candidates: Candidate[]): Candidate[] {
  return soonestFirst(candidates, ({ alert }) => alert.at);
}
