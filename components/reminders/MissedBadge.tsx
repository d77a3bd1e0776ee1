import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useAppState } from '@/hooks/use-app';
import { missedCount } from '@/rules/occurrences';
import type { OpenReminder } from '@/types/reminder';

export function MissedBadge({ open }: { open: OpenReminder }): ReactNode {
  const text = describeMissed(
    open,
    useAppState((state) => state.now),
  );
  return text && <Badge tint="error" text={text} />;
}

/** Null until a second due time has gone by. */
export function describeMissed(open: OpenReminder, now: Date): string | null {
  const count = open.current.state === 'completed' ? 0 : missedCount(open, now);
  return count > 1 ? `Missed ${count} times` : null;
}
