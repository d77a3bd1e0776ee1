import type { ReactNode } from 'react';
import { snoozeOccurrence } from '@/actions/snooze';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';
import { formatMinutes } from '@/utils/format';

interface QuickSnoozeProps {
  occurrenceId: string;
  disabled?: boolean;
  onSnoozed?(): void;
}

/** Snoozes for the user's default length. */
export function QuickSnooze({ occurrenceId, disabled, onSnoozed }: QuickSnoozeProps): ReactNode {
  const run = useAction();
  const minutes = useAppState((state) => state.settings.defaultSnoozeMin);
  const snooze = (): Promise<void> =>
    run((app) => {
      snoozeOccurrence(app, occurrenceId, minutes);
      onSnoozed?.();
    });
  return <Button title={`Snooze ${formatMinutes(minutes)}`} disabled={disabled} onPress={snooze} />;
}
