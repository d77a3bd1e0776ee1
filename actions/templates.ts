import { MAX_TEMPLATES } from '@/constants/limits';
import { reminderFromTemplate, templateFromReminder } from '@/rules/drafts';
import { isTwin } from '@/rules/edits';
import { validated } from '@/rules/schemas/basics';
import { templateSchema } from '@/rules/schemas/reminder';
import { fromWallTime } from '@/rules/time';
import { countTemplates, findTemplate, removeTemplate, saveTemplate } from '@/storage/templates';
import type { ReminderFields } from '@/types/reminder';
import type { Template, TemplateFields } from '@/types/template';
import { Refusal } from '@/utils/errors';
import type { App } from './app';
import { requireAppSet } from './app-sets';
import { requireSubscription } from './gate';
import { describeTime, showNotice } from './messages';
import { createReminder } from './reminders';
import { commit } from './sync/sync';

/** Returns the new template's id. */
export function createTemplate(app: App, fields: TemplateFields): string {
  const { db, services } = app;
  requireSubscription(app);
  if (countTemplates(db) >= MAX_TEMPLATES) {
    throw new Refusal(`Dogged holds up to ${MAX_TEMPLATES} templates. Delete one first.`);
  }
  const createdAt = services.clock.now().toISOString();
  const template: Template = {
    ...validated(templateSchema, fields),
    id: services.device.newId(),
    createdAt,
    updatedAt: createdAt,
  };
  if (template.blockAppSetId) requireAppSet(app, template.blockAppSetId);

  commit(app, () => saveTemplate(db, template));
  showNotice(app, { text: 'Template saved' });
  return template.id;
}

export function editTemplate(app: App, id: string, fields: TemplateFields): void {
  requireSubscription(app);
  const template: Template = {
    ...requireTemplate(app, id),
    ...validated(templateSchema, fields),
    updatedAt: app.services.clock.now().toISOString(),
  };
  if (template.blockAppSetId) requireAppSet(app, template.blockAppSetId);

  commit(app, () => saveTemplate(app.db, template));
}

/** Reminders made from the template are kept. */
export function deleteTemplate(app: App, id: string): void {
  commit(app, () => removeTemplate(app.db, id));
}

/** Creates the template's reminder for the next matching time. A second tap adds no twin. */
export function createFromTemplate(app: App, id: string): void {
  const fields = reminderFromTemplate(requireTemplate(app, id), app.services.clock.now());
  const twin = app.store
    .getState()
    .reminders.find((open) => open.reminder.templateId === id && isTwin(open, fields));

  if (twin) {
    const dueAt = fromWallTime((twin.next ?? twin.current).dueAt);
    showNotice(app, { text: `Already set for ${describeTime(app, dueAt)}` });
  } else {
    createReminder(app, fields, id);
  }
}

export function draftTemplate({ store }: App, reminder: ReminderFields): void {
  store.setState({ templateDraft: templateFromReminder(reminder) });
}

function requireTemplate({ db }: App, id: string): Template {
  const template = findTemplate(db, id);
  if (!template) throw new Refusal('This template has been deleted.');
  return template;
}
