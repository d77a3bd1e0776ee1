import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StatusBanners } from '@/components/today/StatusBanners';
import { TodayList } from '@/components/today/TodayList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TitleHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/layout';
import { useAppState } from '@/hooks/use-app';

export default function TodayScreen(): ReactNode {
  const date = useAppState((state) => format(state.now, 'EEEE d MMMM'));
  const isEmpty = useAppState((state) => state.reminders.length + state.justCompleted.length === 0);
  const create = (): void => router.navigate('/reminder-editor');

  const history = (
    <IconButton icon="archive" label="History" onPress={() => router.navigate('/history')} />
  );
  const plus = (
    <Touchable label="New reminder" onPress={create} style={styles.plus}>
      <IconDisc solid icon="plus" size={64} />
    </Touchable>
  );

  return (
    <Screen
      header={<TitleHeader title="Today" subtitle={date} right={history} />}
      floating={!isEmpty && plus}
    >
      {isEmpty ? (
        <ScrollBody>
          <StatusBanners />
          <EmptyState
            icon="bell"
            heading="No reminders yet"
            text="Add one, and Dogged keeps at you until it's done."
          >
            <Button variant="wide" title="Create" onPress={create} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <TodayList />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  plus: {
    alignSelf: 'center',
    marginBottom: SPACE.l,
    borderRadius: RADIUS.pill,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
});
