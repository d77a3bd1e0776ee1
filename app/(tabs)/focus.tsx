import type { ReactNode } from 'react';
import { FocusForm } from '@/components/focus/FocusForm';
import { RecentSessions } from '@/components/focus/RecentSessions';
import { RunningSession } from '@/components/focus/RunningSession';
import { TitleHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAppState } from '@/hooks/use-app';
import { useDatabase } from '@/hooks/use-database';
import { listRecentSessions } from '@/storage/focus-sessions';

export default function FocusScreen(): ReactNode {
  const session = useAppState((state) => state.focusSession);
  const recent = listRecentSessions(useDatabase());
  return (
    <Screen header={<TitleHeader title="Focus" />}>
      <ScrollBody>
        {session ? <RunningSession session={session} /> : <FocusForm last={recent.at(0)} />}
        <RecentSessions sessions={recent} />
      </ScrollBody>
    </Screen>
  );
}
