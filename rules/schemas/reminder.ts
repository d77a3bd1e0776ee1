import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, REPEAT_EVERY_DAYS } from '@/constants/limits';
import { changesSchedule } from '@/rules/edits';
import { fromWallTime } from '@/rules/time';
import type { OpenReminder, ReminderFields, Schedule } from '@/types/reminder';
import { TEMPLATE_CATEGORIES, type TemplateFields } from '@/types/template';
import { appSetChoiceSchema } from './app-set';
import { freeText, singleLine, wholeNumber } from './basics';
import { alertIntervalSchema } from './durations';

const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;
const DATE_AND_TIME = /^(\d{4})-(\d\d)-(\d\d)T(.*)$/;

const daysOfWeek = v.pipe(
  v.array(wholeNumber({ min: 0, max: 6 }, 'for Sunday to Saturday')),
  v.nonEmpty('Choose at least one day'),
  v.transform((days) => [...new Set(days)].sort()),
);

const repeatRule = v.variant('kind', [
  v.object({ kind: v.literal('daily') }),
  v.object({ kind: v.literal('weekdays') }),
  v.object({ kind: v.literal('weekly'), daysOfWeek }),
  v.object({ kind: v.literal('everyN'), everyN: wholeNumber(REPEAT_EVERY_DAYS, 'days') }),
]);

const options = {
  title: singleLine(MAX_TITLE_LENGTH, 'Enter a title'),
  notes: freeText(MAX_NOTES_LENGTH),
  repeatRule: v.nullable(repeatRule),
  alertIntervalMin: alertIntervalSchema,
  blockAppSetId: appSetChoiceSchema,
  requireProof: v.boolean(),
  allowLibraryProof: v.boolean(),
  liveActivity: v.boolean(),
};

const reminderFields = v.object({
  ...options,
  dueAt: v.pipe(v.string(), v.check(isWallTime, 'Choose a date and time')),
});

/** `editing` is the reminder being changed, which may keep a due time that has passed. */
export function reminderSchema(now: Date, editing?: OpenReminder): v.GenericSchema<ReminderFields> {
  function isDueInTime(schedule: Schedule): boolean {
    if (editing && !changesSchedule(editing, schedule)) return true;
    return schedule.repeatRule !== null || fromWallTime(schedule.dueAt) > now;
  }
  return v.pipe(
    reminderFields,
    v.forward(
      v.check((fields) => isDueInTime(fields), 'Choose a time in the future'),
      ['dueAt'],
    ),
  );
}

export const templateSchema: v.GenericSchema<TemplateFields> = v.object({
  name: singleLine(MAX_TITLE_LENGTH, 'Enter a name'),
  category: v.picklist(TEMPLATE_CATEGORIES, 'Choose a category'),
  ...options,
  timeOfDay: v.pipe(v.string(), v.regex(TIME_OF_DAY, 'Choose a time of day')),
});

function isWallTime(text: string): boolean {
  const match = DATE_AND_TIME.exec(text);
  if (!match) return false;
  const [, year, month, day, time] = match;
  return isExists(Number(year), Number(month) - 1, Number(day)) && TIME_OF_DAY.test(time);
}
