import type { ReactNode } from 'react';
import { canBlock } from '@/actions/store';
import { Row } from '@/components/ui/Row';
import { NEEDS_SCREEN_TIME } from '@/constants/labels';
import { useAppState } from '@/hooks/use-app';
import type { OpenReminder } from '@/types/reminder';

export function BlockStatusRow({ open: { reminder, current } }: { open: OpenReminder }): ReactNode {
  const appSet = useAppState((state) =>
    state.appSets.find(({ id }) => id === reminder.blockAppSetId),
  );
  const hasAccess = useAppState((state) => state.screenTimeAccess === 'granted');
  const blocks = useAppState((state) => canBlock(state, reminder.blockAppSetId));
  if (!appSet) return null;

  if (!blocks) {
    const remedy = appSet.needsPick ? `Choose apps again for ${appSet.name}` : 'Retry from Today';
    return (
      <Row
        icon="unlock"
        title="Not blocking"
        caption={hasAccess ? remedy : NEEDS_SCREEN_TIME}
        captionInk="error"
      />
    );
  }
  if (current.state === 'overdue') {
    return (
      <Row
        icon="lock"
        tone="error"
        title={`Blocking ${appSet.name}`}
        caption="Until you complete or snooze it"
      />
    );
  }
  const when = current.state === 'snoozed' ? 'When the snooze ends' : 'From the due time';
  return <Row icon="lock" title={`Will block ${appSet.name}`} caption={when} />;
}
