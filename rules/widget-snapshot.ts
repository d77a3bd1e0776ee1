import { deepLinkTo, reminderRoute } from '@/constants/routes';
import type { OpenReminder } from '@/types/reminder';
import type { Moment } from '@/types/time';
import type { WidgetEntry, WidgetReminder, WidgetSnapshot } from '@/types/widget';
import { glanceTitle } from '@/utils/text';
import { openStateAt, overdueFrom, overdueMoment } from './occurrences';
import { fromWallTime } from './time';
import { comingDue, isOverdue, soonestFirst } from './urgency';

const ROWS = 3;
/** Keeps the file under 32 KB with the longest titles. */
const MAX_ENTRIES = 40;

/** What the widgets should show now, and at each coming due time if the app never runs again. */
export function widgetSnapshot(reminders: OpenReminder[], now: Date): WidgetSnapshot {
  const waiting = comingDue(reminders);
  let oldestOverdue = reminders.filter(isOverdue).slice(0, ROWS);
  const shown: OpenReminder[] = [];
  const entries: WidgetEntry[] = [];

  function addEntry(startsAt: Moment): void {
    const time = new Date(startsAt);
    const stillWaiting = waiting.findIndex(({ current }) => overdueFrom(current) > time);
    const turnedOverdue = waiting.splice(0, stillWaiting === -1 ? waiting.length : stillWaiting);
    oldestOverdue = oldestFirst([...oldestOverdue, ...turnedOverdue]).slice(0, ROWS);

    const rows = [...oldestOverdue, ...waiting.slice(0, ROWS - oldestOverdue.length)];
    shown.push(...rows.filter((open) => !shown.includes(open)));
    const isCutShort = entries.length === MAX_ENTRIES - 1 && waiting.length > 0;
    entries.push({
      startsAt,
      overdueBadge: badge(reminders.length - waiting.length, isCutShort),
      rows: rows.map((open) => ({
        index: shown.indexOf(open),
        state: openStateAt(open.current, time),
      })),
    });
  }

  addEntry(now.toISOString());
  while (waiting.length > 0 && entries.length < MAX_ENTRIES)
    addEntry(overdueMoment(waiting[0].current));
  return { version: 1, reminders: shown.map(toWidgetReminder), entries };
}

function oldestFirst(overdue: OpenReminder[]): OpenReminder[] {
  return soonestFirst(overdue, ({ current }) => fromWallTime(current.dueAt));
}

function badge(overdueCount: number, mayGrow: boolean): string | null {
  if (overdueCount === 0) return null;
  return mayGrow ? `${overdueCount}+` : `${overdueCount}`;
}

function toWidgetReminder({ reminder, current }: OpenReminder): WidgetReminder {
  return {
    title: glanceTitle(reminder.title),
    overdueFrom: overdueMoment(current),
    dueAt: current.dueAt,
    url: deepLinkTo(reminderRoute(reminder.id)),
  };
}
