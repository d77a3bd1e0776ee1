import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { createReminder, editReminder } from '@/actions/reminders';
import { draftTemplate } from '@/actions/templates';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useApp } from '@/hooks/use-app';
import { useConfirm } from '@/hooks/use-confirm';
import { useReminderActions } from '@/hooks/use-reminder-actions';
import { blankReminder, fieldsToEdit, reminderFromTemplate } from '@/rules/drafts';
import { escapesIn, type Escape } from '@/rules/edits';
import { reminderSchema } from '@/rules/schemas/reminder';
import { dayOf } from '@/rules/time';
import type { OpenReminder, ReminderFields } from '@/types/reminder';
import type { Template } from '@/types/template';
import { DueField } from './DueField';
import { EditorScreen } from './EditorScreen';
import { FromTemplate } from './FromTemplate';
import { OverdueFields } from './OverdueFields';
import { RepeatField } from './RepeatField';
import { WordsField } from './WordsField';

const ESCAPES: Record<Escape, string> = {
  reschedule: 'A new time or repeat counts this one as skipped.',
  proofOff: 'It will no longer need a photo.',
  libraryOn: 'An older photo will count as proof.',
  blockOff: 'It will stop blocking the apps you chose before.',
};

export function ReminderForm({ editing }: { editing?: OpenReminder }): ReactNode {
  const app = useApp();
  const { clock } = app.services;
  const confirm = useConfirm();
  const { remove } = useReminderActions();
  const [templateId, setTemplateId] = useState<string | null>(null);
  const form = useForm<ReminderFields>({
    defaultValues: editing
      ? fieldsToEdit(editing)
      : blankReminder(app.store.getState().settings, clock.now()),
    // Otherwise an error in any field would hide the one about the due time.
    criteriaMode: 'all',
    // Built at each check, because what counts as the future moves while the editor is open.
    resolver: (...args) => valibotResolver(reminderSchema(clock.now(), editing))(...args),
  });
  const dueAt = useWatch({ control: form.control, name: 'dueAt' });

  async function save(fields: ReminderFields): Promise<boolean> {
    if (!editing) {
      createReminder(app, fields, templateId);
      return true;
    }
    const message = escapesIn(editing, fields, clock.now())
      .map((escape) => ESCAPES[escape])
      .join(' ');
    if (
      message &&
      !(await confirm({ title: "This one isn't done yet", message, action: 'Save anyway' }))
    ) {
      return false;
    }
    editReminder(app, editing.reminder.id, fields);
    return true;
  }

  async function fillFrom(template: Template): Promise<void> {
    const { title, notes } = form.getValues();
    const message = 'The template takes the place of your title, notes and choices.';
    if (
      (title || notes) &&
      !(await confirm({ title: 'Replace this draft?', message, action: 'Replace' }))
    )
      return;
    form.reset(reminderFromTemplate(template, clock.now()), { keepDefaultValues: true });
    setTemplateId(template.id);
  }

  function saveAsTemplate(): void {
    draftTemplate(app, form.getValues());
    router.navigate('/template-editor?from=reminder');
  }

  return (
    <EditorScreen
      title={editing ? 'Edit reminder' : 'New reminder'}
      form={form}
      onSave={save}
      deletion={editing && { title: 'Delete reminder', onDelete: () => remove(editing.reminder) }}
    >
      {!editing && <FromTemplate onChoose={fillFrom} />}
      <WordsField
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!editing}
        returnKeyType="done"
      />
      <WordsField name="notes" label="Notes" multiline />
      <SectionTitle title="When" />
      <DueField isNew={!editing} />
      <RepeatField weekday={dayOf(dueAt).getDay()} />
      <OverdueFields />
      <Button title="Save as template" onPress={saveAsTemplate} />
    </EditorScreen>
  );
}
