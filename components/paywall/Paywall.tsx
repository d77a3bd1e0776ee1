import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { FailedJobBanners } from '@/components/shell/FailedJobBanners';
import { Banner } from '@/components/ui/Banner';
import { BarHeader, TitleHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Wrap } from '@/components/ui/Wrap';
import { useAppState } from '@/hooks/use-app';
import { useIsInTabs } from '@/hooks/use-is-in-tabs';
import { withCompletedInPlace } from '@/rules/today';
import type { OpenReminder } from '@/types/reminder';
import { LapsedReminder } from './LapsedReminder';
import { Offer } from './Offer';

type Item = 'emblem' | 'stillRinging' | 'offer' | OpenReminder;

/** Stands in for every locked screen. Nobody has to pay to stop an alert or lift a block. */
export function Paywall(): ReactNode {
  const open = useAppState((state) => state.reminders);
  const justCompleted = useAppState((state) => state.justCompleted);
  const reminders = withCompletedInPlace(open, justCompleted);
  const due = reminders.filter(({ current }) => current.state !== 'scheduled');
  const scheduled = reminders.filter(({ current }) => current.state === 'scheduled');
  const items: Item[] =
    reminders.length > 0 ? ['stillRinging', ...due, 'offer', ...scheduled] : ['emblem', 'offer'];

  const isInTabs = useIsInTabs();
  const openSettings = (): void =>
    isInTabs ? router.navigate('/settings') : router.dismissTo('/settings');
  const Header = isInTabs ? TitleHeader : BarHeader;
  const settings = <IconButton icon="settings" label="Open Settings" onPress={openSettings} />;
  return (
    <Screen header={<Header title="Subscribe to Dogged" right={settings} />}>
      <List
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.current.id)}
        renderItem={renderItem}
        ListHeaderComponent={FailedJobBanners}
      />
    </Screen>
  );
}

function renderItem({ item }: { item: Item }): ReactElement {
  if (item === 'offer') return <Offer />;
  if (item === 'emblem') {
    return (
      <Wrap centred>
        <IconDisc icon="bell" size={64} />
      </Wrap>
    );
  }
  if (item === 'stillRinging') {
    const text =
      'Your reminders keep ringing. You can complete, snooze or delete them here without subscribing.';
    return <Banner tint="primary" icon="bell" text={text} />;
  }
  return <LapsedReminder open={item} />;
}
