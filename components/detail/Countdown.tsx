import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { STATE_TONES } from '@/constants/labels';
import { useTimeFormats } from '@/hooks/use-calendar';
import { useClock } from '@/hooks/use-clock';
import { overdueFrom } from '@/rules/occurrences';
import { fromWallTime } from '@/rules/time';
import type { Occurrence } from '@/types/reminder';
import { formatTimer } from '@/utils/format';

/** Counts down to the due time or the snooze's end, and up from the due time once overdue. */
export function Countdown({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const formats = useTimeFormats();
  const dueAt = fromWallTime(occurrence.dueAt);
  const seconds = useClock((now) =>
    occurrence.state === 'overdue'
      ? differenceInSeconds(now, dueAt)
      : differenceInSeconds(overdueFrom(occurrence), now, { roundingMethod: 'ceil' }),
  );

  return (
    <View>
      <Text variant="clock" role="timer" ink={STATE_TONES[occurrence.state]} centred>
        {formatTimer(Math.max(0, seconds))}
      </Text>
      <Text variant="meta" ink="muted" centred>
        {`${occurrence.state === 'scheduled' ? 'Due' : 'Was due'} ${formats.dayAndTime(dueAt)}`}
      </Text>
    </View>
  );
}
