import type { OpenReminder } from '@/types/reminder';
import { isDueAfterToday, openStateAt } from './occurrences';

export type TodayItem =
  | { kind: 'heading'; key: string; title: 'Overdue' | 'Today' | 'Upcoming' }
  | { kind: 'reminder'; key: string; open: OpenReminder };

/** Overdue, then today's, then the rest. A row completed a moment ago keeps the place that it had. */
export function todayItems(
  reminders: OpenReminder[],
  justCompleted: OpenReminder[],
  now: Date,
): TodayItem[] {
  const rows = withCompletedInPlace(reminders, justCompleted);
  const others = rows.filter((open) => !listsAsOverdue(open));
  const firstUpcoming = others.findIndex(({ current }) => isDueAfterToday(current, now));
  const todayCount = firstUpcoming === -1 ? others.length : firstUpcoming;

  return [
    ...section('Overdue', rows.filter(listsAsOverdue)),
    ...section('Today', others.slice(0, todayCount)),
    ...section('Upcoming', others.slice(todayCount)),
  ];
}

export function withCompletedInPlace(
  reminders: OpenReminder[],
  justCompleted: OpenReminder[],
): OpenReminder[] {
  if (justCompleted.length === 0) return reminders;
  const doneIds = justCompleted.map(({ reminder }) => reminder.id);
  const others = reminders.filter(({ reminder }) => !doneIds.includes(reminder.id));
  const sortKey = ({ current }: OpenReminder): string => current.dueAt + current.reminderId;
  return [...others, ...justCompleted].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

function listsAsOverdue({ current }: OpenReminder): boolean {
  const state = current.completedAt
    ? openStateAt(current, new Date(current.completedAt))
    : current.state;
  return state === 'overdue';
}

function section(title: 'Overdue' | 'Today' | 'Upcoming', rows: OpenReminder[]): TodayItem[] {
  if (rows.length === 0) return [];
  const items = rows.map((open): TodayItem => ({ kind: 'reminder', key: open.current.id, open }));
  return [{ kind: 'heading', key: title, title }, ...items];
}
