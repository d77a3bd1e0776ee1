import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { List } from '@/components/ui/List';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/layout';
import { useAppState } from '@/hooks/use-app';
import { themedStyles } from '@/hooks/use-theme';
import { todayItems, type TodayItem } from '@/rules/today';
import { isOverdue } from '@/rules/urgency';
import { ReminderRow } from './ReminderRow';
import { StatusBanners } from './StatusBanners';

export function TodayList(): ReactNode {
  const styles = useStyles();
  const reminders = useAppState((state) => state.reminders);
  const justCompleted = useAppState((state) => state.justCompleted);
  const now = useAppState((state) => state.now);
  const items = useMemo(
    () => todayItems(reminders, justCompleted, now),
    [reminders, justCompleted, now],
  );

  return (
    <List
      data={items}
      keyExtractor={(item) => item.key}
      renderItem={renderItem}
      ListHeaderComponent={StatusBanners}
      ListFooterComponent={<View style={styles.clearOfPlusAndUndo} />}
    />
  );
}

function renderItem({ item }: { item: TodayItem }): ReactElement {
  if (item.kind === 'reminder') return <ReminderRow open={item.open} />;
  return (
    <SectionTitle title={item.title}>{item.title === 'Overdue' && <OverdueCount />}</SectionTitle>
  );
}

function OverdueCount(): ReactNode {
  const styles = useStyles();
  const count = useAppState((state) => state.reminders).filter(isOverdue).length;
  return (
    <View style={styles.count}>
      <Text variant="badge" aria-label={`${count} overdue`} style={styles.countText}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  clearOfPlusAndUndo: { height: 120 },
  count: {
    backgroundColor: colors.error,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
  },
  countText: { color: colors.on.error },
}));
