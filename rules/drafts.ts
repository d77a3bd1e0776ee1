import { addMinutes } from 'date-fns/addMinutes';
import type { OpenReminder, ReminderFields, ReminderOptions, RepeatRule } from '@/types/reminder';
import type { Settings } from '@/types/settings';
import type { TemplateFields } from '@/types/template';
import type { WallTime } from '@/types/time';
import { nextDueTime } from './repeats';
import { fromWallTime, timeOfDayOf, toWallTime, wallTimeOn } from './time';

const SHORTEST_NOTICE_MIN = 10;

/** A new reminder, filled in so that a title alone saves. */
export function blankReminder(settings: Settings, now: Date): ReminderFields {
  return {
    title: '',
    notes: '',
    dueAt: proposedDueTime(now),
    repeatRule: null,
    alertIntervalMin: settings.defaultAlertIntervalMin,
    blockAppSetId: null,
    requireProof: false,
    allowLibraryProof: false,
    liveActivity: false,
  };
}

/** The template's reminder, due at its next matching time. */
export function reminderFromTemplate(template: TemplateFields, now: Date): ReminderFields {
  const { repeatRule, timeOfDay } = template;
  const namesWeekdays = repeatRule?.kind === 'weekly' || repeatRule?.kind === 'weekdays';
  const startDays: RepeatRule = namesWeekdays ? repeatRule : { kind: 'daily' };
  return { ...optionsOf(template), dueAt: nextDueTime(startDays, wallTimeOn(now, timeOfDay), now) };
}

export function templateFromReminder(reminder: ReminderFields): TemplateFields {
  return {
    ...optionsOf(reminder),
    name: reminder.title,
    category: 'routine',
    timeOfDay: timeOfDayOf(reminder.dueAt),
  };
}

/** A repeat is edited from its current date, not from the one on which it began. */
export function fieldsToEdit({ reminder, current }: OpenReminder): ReminderFields {
  return { ...optionsOf(reminder), dueAt: current.dueAt };
}

function optionsOf(source: ReminderOptions): ReminderOptions {
  return {
    title: source.title,
    notes: source.notes,
    repeatRule: source.repeatRule,
    alertIntervalMin: source.alertIntervalMin,
    blockAppSetId: source.blockAppSetId,
    requireProof: source.requireProof,
    allowLibraryProof: source.allowLibraryProof,
    liveActivity: source.liveActivity,
  };
}

/** The next half hour that is at least ten minutes off. A doubled one only counts the first time. */
function proposedDueTime(now: Date): WallTime {
  const earliest = addMinutes(now, SHORTEST_NOTICE_MIN);
  let halfHour = addMinutes(now, -(now.getMinutes() % 30));
  while (fromWallTime(toWallTime(halfHour)) < earliest) halfHour = addMinutes(halfHour, 30);
  return toWallTime(halfHour);
}
