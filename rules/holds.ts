import type { AppSet } from '@/types/app-set';
import type { Hold } from '@/types/blocking';
import type { FocusSession } from '@/types/focus';
import type { OpenReminder } from '@/types/reminder';
import { glanceTitle } from '@/utils/text';
import { focusEndsAt } from './focus';
import { overdueFrom, overdueMoment } from './occurrences';
import { soonestFirst } from './urgency';

/** The focus session's hold, and each set's earliest. Later ones add nothing until that one goes. */
export function planHolds(
  reminders: OpenReminder[],
  focusSession: FocusSession | null,
  appSets: AppSet[],
): Hold[] {
  const blocking = reminders.filter(({ reminder }) => reminder.blockAppSetId !== null);
  const earliestFirst = soonestFirst(blocking, ({ current }) => overdueFrom(current));

  const holds: Hold[] = [];
  for (const { id, selectionToken, needsPick } of appSets) {
    if (needsPick) continue;
    if (focusSession?.state === 'running' && focusSession.appSetId === id) {
      holds.push(focusHold(focusSession, selectionToken));
    }
    const earliest = earliestFirst.find(({ reminder }) => reminder.blockAppSetId === id);
    if (earliest) holds.push(reminderHold(earliest, selectionToken));
  }
  return holds;
}

export function isHoldActive({ startsAt, endsAt }: Hold, now: Date): boolean {
  return new Date(startsAt) <= now && (endsAt === null || now < new Date(endsAt));
}

function focusHold(session: FocusSession, selectionToken: string): Hold {
  return {
    sourceId: session.id,
    selectionToken,
    kind: 'focus',
    title: 'Focus',
    startsAt: session.startedAt,
    endsAt: focusEndsAt(session).toISOString(),
    locksClock: session.strict,
  };
}

function reminderHold({ reminder, current }: OpenReminder, selectionToken: string): Hold {
  return {
    sourceId: current.id,
    selectionToken,
    kind: 'reminder',
    title: glanceTitle(reminder.title),
    startsAt: overdueMoment(current),
    endsAt: null,
    locksClock: false,
  };
}
