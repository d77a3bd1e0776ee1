import type { ReactNode } from 'react';
import { canBlock } from '@/actions/store';
import { Icon } from '@/components/ui/Icon';
import { useAppState } from '@/hooks/use-app';
import type { ReminderOptions } from '@/types/reminder';

/** A camera for proof and a lock for blocking. The lock is open while blocking cannot work. */
export function OptionIcons({ options }: { options: ReminderOptions }): ReactNode {
  const blocks = useAppState((state) => canBlock(state, options.blockAppSetId));
  return (
    <>
      {options.requireProof && <Icon name="camera" size={16} />}
      {options.blockAppSetId !== null && <Icon name={blocks ? 'lock' : 'unlock'} size={16} />}
    </>
  );
}
