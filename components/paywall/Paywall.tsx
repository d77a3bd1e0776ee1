import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { FailedJobBanners } from '@/components/today/StatusBanners';
import { Banner } from '@/components/ui/Banner';
import { TitleHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Wrap } from '@/components/ui/Wrap';
import { useAppState } from '@/hooks/use-app';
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

  const settings = <IconButton icon="settings" label="Open Settings" onPress={openSettings} />;
  return (
    <Screen header={<TitleHeader title="Subscribe to Dogged" right={settings} />}>
      <List
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.current.id)}
        getItemType={(item) => (typeof item === 'string' ? item : 'reminder')}
        renderItem={renderItem}
        ListHeaderComponent={FailedJobBanners}
      />
    </Screen>
  );
}

function openSettings(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/settings');
}

function renderItem({ item }: { item: Item }): ReactElement {
  if (item === 'offer') return <Offer />;
  if (item === 'emblem') {
    return (
      <Wrap centred>
        <IconDisc icon="bell" size={112} />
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
