import { MAX_OPEN_REMINDERS } from '@/constants/limits';
import { changesSchedule } from '@/rules/edits';
import { firstOccurrence, nextOccurrence, skipped } from '@/rules/occurrences';
import { validated } from '@/rules/schemas/basics';
import { reminderSchema } from '@/rules/schemas/reminder';
import { fromWallTime } from '@/rules/time';
import { findLastLogged, removeOccurrence, saveOccurrence } from '@/storage/occurrences';
import {
  countOpenReminders,
  findByCurrentOccurrence,
  findOpenReminder,
} from '@/storage/open-reminders';
import { removeProofsOfReminder } from '@/storage/proofs';
import { findReminder, saveReminder } from '@/storage/reminders';
import type { OpenReminder, Reminder, ReminderFields } from '@/types/reminder';
import { Refusal } from '@/utils/errors';
import { formatCount } from '@/utils/format';
import type { App } from './app';
import { requireAppSet } from './app-sets';
import { requireSubscription } from './gate';
import { runJob } from './jobs';
import { describeTime, showNotice } from './messages';
import { removeOrphanPhotos } from './photo-files';
import { commit } from './sync/sync';

/** Returns the new reminder's id. */
export function createReminder(
  app: App,
  fields: ReminderFields,
  templateId: string | null = null,
): string {
  const { db, services } = app;
  requireSubscription(app);
  if (countOpenReminders(db) >= MAX_OPEN_REMINDERS) {
    const limit = formatCount(MAX_OPEN_REMINDERS, 'open reminder');
    throw new Refusal(`Dogged holds up to ${limit}. Complete or delete one first.`);
  }
  const now = services.clock.now();
  const reminder: Reminder = {
    ...validated(reminderSchema(now), fields),
    id: services.device.newId(),
    templateId,
    revision: 1,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deletedAt: null,
  };
  if (reminder.blockAppSetId) requireAppSet(app, reminder.blockAppSetId);
  const first = firstOccurrence(reminder, now, services.device.newId);

  commit(app, () => {
    saveReminder(db, reminder);
    saveOccurrence(db, first);
  });
  showNotice(app, { text: `Set for ${describeTime(app, fromWallTime(first.dueAt))}` });
  return reminder.id;
}

export function editReminder(app: App, id: string, fields: ReminderFields): void {
  const { db, services } = app;
  requireSubscription(app);
  const open = findOpenReminder(db, id);
  if (!open) throw new Refusal('This reminder has been completed or deleted.');
  const now = services.clock.now();
  const reminder: Reminder = {
    ...open.reminder,
    ...validated(reminderSchema(now, open), fields),
    revision: open.reminder.revision + 1,
    updatedAt: now.toISOString(),
  };
  if (reminder.blockAppSetId) requireAppSet(app, reminder.blockAppSetId);

  commit(app, () => {
    saveReminder(db, reminder);
    if (changesSchedule(open, reminder)) {
      skipOpenOccurrences(app, open, now);
      saveOccurrence(db, firstOccurrence(reminder, now, services.device.newId));
    }
  });
}

/** Moves a repeating reminder on to its next date without calling this one done. */
export function skipOccurrence(app: App, occurrenceId: string): void {
  const { db, services } = app;
  requireSubscription(app);
  const open = findByCurrentOccurrence(db, occurrenceId);
  if (!open) return;
  const now = services.clock.now();
  const next = nextOccurrence(open, now, services.device.newId);
  if (!next) throw new Refusal('Only a repeating reminder can be skipped.');

  commit(app, () => {
    saveOccurrence(db, skipped(open.current, now));
    saveOccurrence(db, next);
  });
  showNotice(app, { text: `Skipped. Next due ${describeTime(app, fromWallTime(next.dueAt))}` });
}

/** The row stays behind, marked as deleted. Of its text it keeps only a title that History shows. */
export function deleteReminder(
  app: App,
  id: string,
  { withPhotos }: { withPhotos: boolean },
): void {
  const { db, services } = app;
  const reminder = findReminder(db, id);
  if (!reminder) return;
  const open = findOpenReminder(db, id);
  const now = services.clock.now();

  commit(app, () => {
    if (open) skipOpenOccurrences(app, open, now);
    const title = findLastLogged(db, id) ? reminder.title : '';
    saveReminder(db, { ...reminder, title, notes: '', deletedAt: now.toISOString() });
    if (withPhotos) removeProofsOfReminder(db, id);
  });
  if (withPhotos) void runJob(app, 'photos', removeOrphanPhotos);
}

function skipOpenOccurrences({ db }: App, { current, next }: OpenReminder, now: Date): void {
  saveOccurrence(db, skipped(current, now));
  // The user never saw the following one, so it leaves no record.
  if (next) removeOccurrence(db, next.id);
}
