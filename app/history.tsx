import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HistoryRow } from '@/components/history/HistoryRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { BarHeader } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACE } from '@/constants/layout';
import { useAppState } from '@/hooks/use-app';
import { useDatabase } from '@/hooks/use-database';
import { listHistory } from '@/storage/history';
import type { HistoryEntry } from '@/types/history';
import { capitalize, formatDay } from '@/utils/format';

const PAGE_SIZE = 50;

export default function HistoryScreen(): ReactNode {
  const now = useAppState((state) => state.now);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const entries = listHistory(useDatabase(), limit);

  function renderEntry({ item, index }: { item: HistoryEntry; index: number }): ReactElement {
    const startsDay = index === 0 || !isSameDay(item.loggedAt, entries[index - 1].loggedAt);
    return (
      <View style={styles.entry}>
        {startsDay && <SectionTitle title={capitalize(formatDay(new Date(item.loggedAt), now))} />}
        <HistoryRow entry={item} />
      </View>
    );
  }

  return (
    <Screen header={<BarHeader title="History" />}>
      {entries.length === 0 ? (
        <ScrollBody>
          <EmptyState
            icon="archive"
            heading="Nothing done yet"
            text="What you complete shows up here, with its photo."
          />
        </ScrollBody>
      ) : (
        <List
          data={entries}
          keyExtractor={({ occurrenceId }) => occurrenceId}
          renderItem={renderEntry}
          onEndReached={() => setLimit(entries.length + PAGE_SIZE)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ entry: { gap: SPACE.s } });
