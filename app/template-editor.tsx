import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { TemplateForm } from '@/components/editor/TemplateForm';
import { Missing } from '@/components/shell/Missing';
import { useApp } from '@/hooks/use-app';
import { blankReminder, templateFromReminder } from '@/rules/drafts';
import { findTemplate } from '@/storage/templates';

export default function TemplateEditorScreen(): ReactNode {
  const { id, from } = useLocalSearchParams<{ id?: string; from?: 'reminder' }>();
  const { db, store, services } = useApp();
  const initial = useMemo(() => {
    if (id) return findTemplate(db, id);
    const { templateDraft, settings } = store.getState();
    if (from && templateDraft) return templateDraft;
    return templateFromReminder(blankReminder(settings, services.clock.now()));
  }, [db, store, services, id, from]);

  if (!initial) return <Missing heading="This template is gone" text="It has been deleted." />;
  return <TemplateForm key={id} id={id} initial={initial} />;
}
