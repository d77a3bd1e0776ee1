import type { ReactNode } from 'react';
import type { App } from '@/actions/app';
import { skipOccurrence } from '@/actions/reminders';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useReminderActions } from '@/hooks/use-reminder-actions';
import type { OpenReminder } from '@/types/reminder';
import { SnoozeChoices } from './SnoozeChoices';

export function DetailActions({ open: { reminder, current } }: { open: OpenReminder }): ReactNode {
  const run = useAction();
  const confirm = useConfirm();
  const { complete } = useReminderActions();

  async function skip(app: App): Promise<void> {
    const message = "It moves on to its next date and doesn't count as done.";
    if (await confirm({ title: 'Skip this one?', message, action: 'Skip' })) {
      skipOccurrence(app, current.id);
    }
  }

  return (
    <>
      {current.state !== 'scheduled' && <SnoozeChoices occurrenceId={current.id} />}
      <Button variant="wide" title="Complete" onPress={() => run(() => complete(current))} />
      {reminder.repeatRule && <Button title="Skip this one" onPress={() => run(skip)} />}
    </>
  );
}
