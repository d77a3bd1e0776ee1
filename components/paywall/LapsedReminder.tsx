import type { ReactNode } from 'react';
import { QuickSnooze } from '@/components/reminders/QuickSnooze';
import { StateBadge } from '@/components/reminders/StateBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { STATE_TONES } from '@/constants/labels';
import { useAction } from '@/hooks/use-action';
import { useTimeFormats } from '@/hooks/use-calendar';
import { useReminderActions } from '@/hooks/use-reminder-actions';
import { fromWallTime } from '@/rules/time';
import type { OpenReminder } from '@/types/reminder';
import { capitalize } from '@/utils/format';

/** A reminder that keeps ringing after the subscription ended, with the ways to quiet it. */
export function LapsedReminder({ open: { reminder, current } }: { open: OpenReminder }): ReactNode {
  const run = useAction();
  const { complete, remove } = useReminderActions();
  const due = useTimeFormats().dayAndTime(fromWallTime(current.dueAt));
  const isDone = current.state === 'completed';
  const bin = (
    <IconButton
      icon="trash-2"
      label={`Delete ${reminder.title}`}
      disabled={isDone}
      onPress={() => run(() => remove(reminder))}
    />
  );

  return (
    <Card tone={STATE_TONES[current.state]} accessory={bin}>
      <Text variant="strong">{reminder.title}</Text>
      <Wrap>
        <Text variant="meta" ink="muted">
          {capitalize(due)}
        </Text>
        <StateBadge occurrence={current} />
      </Wrap>
      {current.state !== 'scheduled' && (
        <Wrap>
          <Button
            variant="raised"
            title="Complete"
            label={`Complete ${reminder.title}`}
            disabled={isDone}
            onPress={() => run(() => complete(current))}
          />
          <QuickSnooze occurrenceId={current.id} disabled={isDone} />
        </Wrap>
      )}
    </Card>
  );
}
