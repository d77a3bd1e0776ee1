import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlockStatusRow } from '@/components/detail/BlockStatusRow';
import { Countdown } from '@/components/detail/Countdown';
import { DetailActions } from '@/components/detail/DetailActions';
import { LatestProofs } from '@/components/detail/LatestProofs';
import { NextAlertRow } from '@/components/detail/NextAlertRow';
import { StateBadge } from '@/components/reminders/StateBadge';
import { describeMissed } from '@/components/reminders/words';
import { Missing } from '@/components/shell/Missing';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { BarHeader } from '@/components/ui/Header';
import { IconDisc } from '@/components/ui/IconDisc';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { SPACE } from '@/constants/layout';
import { useAppState } from '@/hooks/use-app';
import { useShownReminder } from '@/hooks/use-shown-reminder';

export default function ReminderDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const shown = useShownReminder(id);
  const now = useAppState((state) => state.now);
  if (!shown) return <Missing heading="This reminder is gone" text="It has been deleted." />;

  const { reminder, current } = shown;
  const isOpen = current.state !== 'completed';
  const missed = describeMissed(shown, now);
  const edit = (
    <Button
      title="Edit"
      onPress={() => router.navigate({ pathname: '/reminder-editor', params: { id } })}
    />
  );

  return (
    <Screen
      header={<BarHeader right={isOpen && edit} />}
      footer={isOpen && <DetailActions open={shown} />}
    >
      <ScrollBody>
        <View style={styles.hero}>
          <Wrap centred>
            <StateBadge occurrence={current} />
            {missed !== null && <Badge tint="error" text={missed} />}
            {isOpen && reminder.requireProof && <Badge tint="primary" text="Needs a photo" />}
          </Wrap>
          <Text variant="title" centred>
            {reminder.title}
          </Text>
          {reminder.notes !== '' && (
            <Text ink="muted" centred selectable>
              {reminder.notes}
            </Text>
          )}
          {isOpen ? (
            <Countdown occurrence={current} />
          ) : (
            <Wrap centred>
              <IconDisc icon="check" tone="success" size={112} />
            </Wrap>
          )}
        </View>
        {isOpen && (
          <Group>
            <NextAlertRow open={shown} />
            {reminder.blockAppSetId !== null && <BlockStatusRow open={shown} />}
          </Group>
        )}
        <LatestProofs reminderId={id} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: SPACE.m, paddingBottom: SPACE.s },
});
