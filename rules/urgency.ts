import type { OpenReminder } from '@/types/reminder';
import { overdueFrom } from './occurrences';

export function isOverdue({ current }: OpenReminder): boolean {
  return current.state === 'overdue';
}

/** Those that are scheduled or snoozed, in the order in which they will turn overdue. */
export function comingDue(reminders: OpenReminder[]): OpenReminder[] {
  const waiting = reminders.filter((open) => !isOverdue(open));
  return soonestFirst(waiting, ({ current }) => overdueFrom(current));
}

export function soonestFirst<Item>(items: Item[], timeOf: (item: Item) => Date): Item[] {
  return items
    .map((item) => ({ item, time: timeOf(item).getTime() }))
    .sort((a, b) => a.time - b.time)
    .map(({ item }) => item);
}
