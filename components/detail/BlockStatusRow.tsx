import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { App } from '@/actions/app';
import { retryJobs } from '@/actions/launch';
import { askForScreenTime } from '@/actions/permissions';
import { canBlock } from '@/actions/store';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { NEEDS_SCREEN_TIME } from '@/constants/labels';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';
import type { AppSet } from '@/types/app-set';
import type { OpenReminder } from '@/types/reminder';

export function BlockStatusRow({ open: { reminder, current } }: { open: OpenReminder }): ReactNode {
  const appSet = useAppState((state) =>
    state.appSets.find(({ id }) => id === reminder.blockAppSetId),
  );
  const blocks = useAppState((state) => canBlock(state, reminder.blockAppSetId));
  if (!appSet) return null;

  if (!blocks) return <NotBlocking appSet={appSet} />;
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

function NotBlocking({ appSet }: { appSet: AppSet }): ReactNode {
  const run = useAction();
  const hasAccess = useAppState((state) => state.screenTimeAccess === 'granted');
  const { reason, fix } = remedyFor(appSet, hasAccess);
  const button = (
    <Button variant="raised" title="Fix" label="Fix blocking" onPress={() => run(fix)} />
  );
  return (
    <Row
      icon="unlock"
      title="Not blocking"
      caption={reason}
      captionInk="error"
      accessory={button}
    />
  );
}

function remedyFor(appSet: AppSet, hasAccess: boolean): { reason: string; fix(app: App): unknown } {
  if (!hasAccess) return { reason: NEEDS_SCREEN_TIME, fix: askForScreenTime };
  if (!appSet.needsPick) return { reason: "The block couldn't be set", fix: retryJobs };
  return {
    reason: `Choose apps again for ${appSet.name}`,
    fix: () => router.navigate('/app-sets'),
  };
}
