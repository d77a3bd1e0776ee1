import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProofImage } from '@/components/proof/ProofImage';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { STATE_TONES } from '@/constants/labels';
import { SPACE } from '@/constants/layout';
import { photoRoute } from '@/constants/routes';
import { useAppState } from '@/hooks/use-app';
import { useTimeFormats } from '@/hooks/use-calendar';
import { dayOf } from '@/rules/time';
import type { HistoryEntry } from '@/types/history';
import { formatDay, formatMinutes } from '@/utils/format';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { title, state, loggedAt, proofId, fileUri } = entry;
  const time = useTimeFormats().time(new Date(loggedAt));
  const outcome = describeOutcome(entry);
  const now = useAppState((appState) => appState.now);
  const day = dayOf(entry.dueAt);
  const dueDay = isSameDay(day, loggedAt) ? null : `Due ${formatDay(day, now)}`;
  const press = proofId
    ? {
        label: `${title}. ${time}. ${outcome}. View photo`,
        onPress: () => router.navigate(photoRoute(proofId)),
      }
    : undefined;

  return (
    <Card tone={STATE_TONES[state]} press={press}>
      <View style={styles.columns}>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Wrap>
            <Text variant="meta" ink="muted">
              {time}
            </Text>
            <Badge tint={STATE_TONES[state]} text={outcome} />
            {dueDay && (
              <Text variant="meta" ink="muted">
                {dueDay}
              </Text>
            )}
          </Wrap>
        </View>
        {fileUri !== null && <ProofImage fileUri={fileUri} style={styles.thumbnail} />}
      </View>
    </Card>
  );
}

function describeOutcome({ lateMin }: HistoryEntry): string {
  if (lateMin === null) return 'Skipped';
  if (lateMin > 0) return `Done ${formatMinutes(lateMin)} late`;
  return lateMin < 0 ? 'Done early' : 'Done on time';
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1, gap: 6 },
  thumbnail: { width: 56, height: 56 },
});
