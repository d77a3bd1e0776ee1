import { completeOccurrence } from '@/actions/complete';
import { createReminder, deleteReminder, editReminder, skipOccurrence } from '@/actions/reminders';
import { snoozeOccurrence } from '@/actions/snooze';
import { createTemplate } from '@/actions/templates';
import { DEFAULT_SETTINGS } from '@/constants/defaults';
import { blankReminder } from '@/rules/drafts';
import { OCCURRENCE_JSON } from '@/storage/occurrences';
import { findOpenReminder } from '@/storage/open-reminders';
import { findReminder } from '@/storage/reminders';
import { selectRecords } from '@/storage/sql';
import type { Handset } from '@/test/phone';
import type { Occurrence, ReminderFields } from '@/types/reminder';
import type { TemplateFields } from '@/types/template';

export function reminderVerbs({ act, iphone, now }: Handset) {
  const reminder = (id: string) => findReminder(iphone.database, id)!;
  const current = (id: string) => findOpenReminder(iphone.database, id)?.current as Occurrence;
  const defaults = () => ({
    ...blankReminder(DEFAULT_SETTINGS, now()),
    title: 'Take the bins out',
  });

  return {
    reminder,
    current,
    /** Every occurrence, open or closed, earliest first. */
    occurrences: (id: string) =>
      selectRecords<Occurrence>(
        iphone.database,
        OCCURRENCE_JSON,
        'FROM occurrences WHERE reminderId = ? ORDER BY dueAt',
        [id],
      ),

    addReminder: (fields: Partial<ReminderFields> = {}) =>
      act((app) => createReminder(app, { ...defaults(), ...fields })),
    editReminder: (id: string, fields: Partial<ReminderFields>) =>
      act((app) => editReminder(app, id, { ...reminder(id), dueAt: current(id).dueAt, ...fields })),
    deleteReminder: (id: string, { withPhotos = true } = {}) =>
      act((app) => deleteReminder(app, id, { withPhotos })),
    complete: (id: string) => act((app) => completeOccurrence(app, current(id).id)),
    undo: () => act((app) => app.store.getState().notice!.undo!()),
    snooze: (id: string, minutes: number) =>
      act((app) => snoozeOccurrence(app, current(id).id, minutes)),
    skip: (id: string) => act((app) => skipOccurrence(app, current(id).id)),

    addTemplate: (fields: Partial<TemplateFields> = {}) =>
      act((app) =>
        createTemplate(app, {
          ...defaults(),
          name: 'Evening chores',
          category: 'chore',
          timeOfDay: '19:00',
          ...fields,
        }),
      ),
  };
}
