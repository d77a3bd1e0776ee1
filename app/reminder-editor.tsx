import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { ReminderForm } from '@/components/editor/ReminderForm';
import { Missing } from '@/components/shell/Missing';
import { useApp } from '@/hooks/use-app';
import { findOpenReminder } from '@/storage/open-reminders';

export default function ReminderEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { db } = useApp();
  // Read once, so that nothing happening to the reminder meanwhile takes the draft away.
  const editing = useMemo(() => (id ? findOpenReminder(db, id) : undefined), [db, id]);

  if (id && !editing)
    return <Missing heading="This reminder is gone" text="It has been completed or deleted." />;
  return <ReminderForm key={id} editing={editing} />;
}
