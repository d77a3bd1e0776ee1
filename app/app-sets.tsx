import type { ReactNode } from 'react';
import { AppSetItem } from '@/components/blocking/AppSetItem';
import { NewAppSetButton } from '@/components/blocking/NewAppSetButton';
import { ScreenTimeBanner } from '@/components/blocking/ScreenTimeBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { BarHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAppState } from '@/hooks/use-app';

export default function AppSetsScreen(): ReactNode {
  const appSets = useAppState((state) => state.appSets);
  const hasAccess = useAppState((state) => state.screenTimeAccess === 'granted');
  return (
    <Screen
      header={<BarHeader title="App Sets" />}
      footer={<NewAppSetButton variant="wide" title="Create" disabled={!hasAccess} />}
    >
      <ScrollBody>
        <ScreenTimeBanner />
        {appSets.length === 0 ? (
          <EmptyState
            icon="grid"
            heading="No app sets yet"
            text="A set is the apps that a reminder or a focus session blocks."
          />
        ) : (
          <Group>
            {appSets.map((appSet) => (
              <AppSetItem key={appSet.id} appSet={appSet} />
            ))}
          </Group>
        )}
      </ScrollBody>
    </Screen>
  );
}
