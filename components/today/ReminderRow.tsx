import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { canBlock } from '@/actions/store';
import { OptionIcons } from '@/components/reminders/OptionIcons';
import { StateBadge } from '@/components/reminders/StateBadge';
import { WeekdayDots } from '@/components/reminders/WeekdayDots';
import { describeMissed, describeRepeat, describeState } from '@/components/reminders/words';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { Wrap } from '@/components/ui/Wrap';
import { STATE_TONES } from '@/constants/labels';
import { reminderRoute } from '@/constants/routes';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';
import { useTimeFormats } from '@/hooks/use-calendar';
import { useReminderActions } from '@/hooks/use-reminder-actions';
import { fromWallTime } from '@/rules/time';
import { isOverdue } from '@/rules/urgency';
import type { OpenReminder } from '@/types/reminder';
import { capitalize } from '@/utils/format';
import { SwipeActions } from './SwipeActions';

const VOICE_OVER_ACTIONS = [
  { name: 'Complete', label: 'Complete' },
  { name: 'Delete', label: 'Delete' },
];

export function ReminderRow({ open }: { open: OpenReminder }): ReactNode {
  const { reminder, current } = open;
  const run = useAction();
  const actions = useReminderActions();
  const formats = useTimeFormats();
  const now = useAppState((state) => state.now);
  const isBlocking = useAppState(
    (state) => isOverdue(open) && canBlock(state, reminder.blockAppSetId),
  );

  const isDone = current.state === 'completed';
  const due = capitalize(formats.dayAndTime(fromWallTime(current.dueAt)));
  const missed = describeMissed(open, now);
  const complete = (): Promise<void> => run(() => actions.complete(current));
  const remove = (): Promise<void> => run(() => actions.remove(reminder));

  const spoken = [
    reminder.title,
    describeState(current, formats),
    due,
    missed,
    reminder.repeatRule && describeRepeat(reminder.repeatRule),
    reminder.requireProof && 'Needs a photo',
    isBlocking && 'Blocking apps',
  ];
  const press: TouchableProps = {
    label: spoken.filter(Boolean).join('. '),
    onPress: () => router.navigate(reminderRoute(reminder.id)),
    accessibilityActions: VOICE_OVER_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'Complete' ? complete() : remove(),
  };
  const tick = (
    <Touchable
      label={`Complete ${reminder.title}`}
      onPress={complete}
      disabled={isDone}
      style={styles.tick}
    >
      <IconDisc solid icon="check" tone={isDone ? 'success' : 'primary'} />
    </Touchable>
  );

  return (
    <SwipeActions enabled={!isDone} onComplete={complete} onDelete={remove}>
      <Card tone={STATE_TONES[current.state]} press={isDone ? undefined : press} accessory={tick}>
        <Text variant="strong">{reminder.title}</Text>
        <Wrap>
          <Text variant="meta" ink="muted">
            {due}
          </Text>
          <OptionIcons options={reminder} />
        </Wrap>
        <Wrap>
          <StateBadge occurrence={current} />
          {missed !== null && <Badge tint="error" text={missed} />}
          {isBlocking && <Badge tint="error" text="Blocking apps" />}
          <WeekdayDots rule={reminder.repeatRule} />
        </Wrap>
      </Card>
    </SwipeActions>
  );
}

const styles = StyleSheet.create({ tick: { alignItems: 'flex-end' } });
