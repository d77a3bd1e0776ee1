import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { STATE_TONES } from '@/constants/labels';
import { useTimeFormats } from '@/hooks/use-calendar';
import { useClock } from '@/hooks/use-clock';
import { fromWallTime } from '@/rules/time';
import type { Occurrence } from '@/types/reminder';
import { formatMinutes } from '@/utils/format';
import { describeState } from './words';

/** "Scheduled", "Snoozed until 14:30", or "Overdue 12 min", which keeps itself up to date. */
export function StateBadge({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const words = describeState(occurrence, useTimeFormats());
  const dueAt = fromWallTime(occurrence.dueAt);
  const lateMin = useClock((now) =>
    occurrence.state === 'overdue' ? differenceInMinutes(now, dueAt) : 0,
  );
  const text = lateMin > 0 ? `${words} ${formatMinutes(lateMin)}` : words;
  return <Badge text={text} tint={STATE_TONES[occurrence.state]} />;
}
