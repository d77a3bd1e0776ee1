import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { createTemplate, deleteTemplate, editTemplate } from '@/actions/templates';
import { Chips } from '@/components/ui/Chips';
import { Group } from '@/components/ui/Group';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useApp, useAppState } from '@/hooks/use-app';
import { useConfirm } from '@/hooks/use-confirm';
import { templateSchema } from '@/rules/schemas/reminder';
import { TEMPLATE_CATEGORIES, type TemplateFields } from '@/types/template';
import { capitalize } from '@/utils/format';
import { EditorScreen } from './EditorScreen';
import { OverdueFields } from './OverdueFields';
import { RepeatField } from './RepeatField';
import { TimeRow } from './TimeRows';
import { WordsField } from './WordsField';

/** Without an `id`, it makes a new template. */
export function TemplateForm({ id, initial }: { id?: string; initial: TemplateFields }): ReactNode {
  const app = useApp();
  const confirm = useConfirm();
  const today = useAppState((state) => state.now.getDay());
  const form = useForm<TemplateFields>({
    defaultValues: initial,
    resolver: valibotResolver(templateSchema),
  });

  /** The title follows the name until it is given words of its own. */
  function rename(newName: string): void {
    const { name, title } = form.getValues();
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue('name', newName, options);
    if (initial.title === '' && title === name) form.setValue('title', newName, options);
  }

  async function save(fields: TemplateFields): Promise<boolean> {
    if (id) editTemplate(app, id, fields);
    else createTemplate(app, fields);
    return true;
  }

  async function remove(templateId: string): Promise<boolean> {
    const message = 'Reminders made from it are kept.';
    const confirmed = await confirm({ title: 'Delete this template?', message, action: 'Delete' });
    if (confirmed) deleteTemplate(app, templateId);
    return confirmed;
  }

  return (
    <EditorScreen
      title={id ? 'Edit template' : 'New template'}
      form={form}
      onSave={save}
      deletion={id ? { title: 'Delete template', onDelete: () => remove(id) } : undefined}
    >
      <WordsField
        name="name"
        label="Template name"
        autoFocus={!id}
        onChangeText={rename}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="category"
        render={({ field }) => (
          <Chips
            tight
            label="Category"
            options={TEMPLATE_CATEGORIES}
            chosen={field.value}
            titleOf={capitalize}
            onChoose={field.onChange}
          />
        )}
      />
      <SectionTitle title="Reminder" />
      <WordsField name="title" label="Title" placeholder="What needs doing?" returnKeyType="done" />
      <WordsField name="notes" label="Notes" multiline />
      <SectionTitle title="When" />
      <Group>
        <Controller
          control={form.control}
          name="timeOfDay"
          render={({ field }) => <TimeRow time={field.value} onChange={field.onChange} />}
        />
      </Group>
      <RepeatField weekday={today} />
      <OverdueFields />
    </EditorScreen>
  );
}
