import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useAppState } from '@/hooks/use-app';
import type { OpenReminder } from '@/types/reminder';
import { describeMissed } from './words';

export function MissedBadge({ open }: { open: OpenReminder }): ReactNode {
  const text = describeMissed(
    open,
    useAppState((state) => state.now),
  );
  return text && <Badge tint="error" text={text} />;
}
