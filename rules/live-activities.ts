import { addHours } from 'date-fns/addHours';
import { deepLinkTo, FOCUS_ROUTE, reminderRoute } from '@/constants/routes';
import type { FocusSession } from '@/types/focus';
import type { ActivitySupport, PlannedActivity } from '@/types/live-activity';
import type { OpenReminder } from '@/types/reminder';
import { glanceTitle } from '@/utils/text';
import { focusEndsAt, focusSecondsLeft } from './focus';
import { overdueFrom } from './occurrences';
import { fromWallTime } from './time';
import { comingDue, isOverdue } from './urgency';

/** iOS allows an app about five. */
const MAX_ACTIVITIES = 4;
/** An activity lasts eight hours, so one started this early has four left once it is overdue. */
const LEAD_HOURS = 4;

type CanBlock = (appSetId: string | null) => boolean;

/** The focus session first, then the most urgent of the reminders that ask for an activity. */
export function planLiveActivities(
  {
    reminders,
    focusSession,
    now,
  }: { reminders: OpenReminder[]; focusSession: FocusSession | null; now: Date },
  support: ActivitySupport,
  canBlock: CanBlock,
): PlannedActivity[] {
  if (support === 'off') return [];
  const asking = reminders.filter(({ reminder }) => reminder.liveActivity);
  const waiting = comingDue(asking).slice(0, MAX_ACTIVITIES);
  // One that is scheduled counts towards the limit while it waits, so only the nearest is.
  const upcoming =
    support === 'scheduled'
      ? waiting.slice(0, 1)
      : waiting.filter(({ current }) => overdueFrom(current) <= addHours(now, LEAD_HOURS));

  const focus = focusSession ? [focusActivity(focusSession, now, canBlock)] : [];
  const urgent = [...asking.filter(isOverdue), ...upcoming].slice(0, MAX_ACTIVITIES - focus.length);
  return [...focus, ...urgent.map((open) => reminderActivity(open, support, canBlock))];
}

function focusActivity(session: FocusSession, now: Date, canBlock: CanBlock): PlannedActivity {
  return {
    sourceId: session.id,
    startsAt: null,
    content: {
      kind: 'focus',
      title: session.strict ? 'Strict focus' : 'Focus',
      staleAt: focusEndsAt(session).toISOString(),
      since: session.startedAt,
      pausedSecondsLeft: session.state === 'paused' ? focusSecondsLeft(session, now) : null,
      blocksApps: canBlock(session.appSetId),
      url: deepLinkTo(FOCUS_ROUTE),
    },
  };
}

function reminderActivity(
  open: OpenReminder,
  support: ActivitySupport,
  canBlock: CanBlock,
): PlannedActivity {
  const { reminder, current } = open;
  const staleAt = overdueFrom(current).toISOString();
  return {
    sourceId: current.id,
    startsAt: support === 'scheduled' && !isOverdue(open) ? staleAt : null,
    content: {
      kind: 'reminder',
      title: glanceTitle(reminder.title),
      staleAt,
      since: fromWallTime(current.dueAt).toISOString(),
      pausedSecondsLeft: null,
      blocksApps: canBlock(reminder.blockAppSetId),
      url: deepLinkTo(reminderRoute(reminder.id)),
    },
  };
}
