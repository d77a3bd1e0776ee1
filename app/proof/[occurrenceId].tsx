import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { ProofCapture } from '@/components/proof/ProofCapture';
import { Missing } from '@/components/shell/Missing';
import { useApp } from '@/hooks/use-app';
import { findByCurrentOccurrence } from '@/storage/open-reminders';

export default function ProofCaptureScreen(): ReactNode {
  const { occurrenceId } = useLocalSearchParams<{ occurrenceId: string }>();
  const { db } = useApp();
  // Read once, so that a photo stays on screen whatever happens to the reminder meanwhile.
  const open = useMemo(() => findByCurrentOccurrence(db, occurrenceId), [db, occurrenceId]);

  if (!open)
    return (
      <Missing
        heading="Nothing to prove"
        text="This one has been completed, rescheduled or deleted."
      />
    );
  return <ProofCapture key={occurrenceId} open={open} />;
}
