import type { ReactNode } from 'react';
import { AboutGroup } from '@/components/settings/AboutGroup';
import { DataGroup } from '@/components/settings/DataGroup';
import { DefaultsGroup } from '@/components/settings/DefaultsGroup';
import { LinkRow } from '@/components/settings/LinkRow';
import { PermissionsGroup } from '@/components/settings/PermissionsGroup';
import { SubscriptionGroup } from '@/components/settings/SubscriptionGroup';
import { Group } from '@/components/ui/Group';
import { TitleHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen header={<TitleHeader title="Settings" />}>
      <ScrollBody>
        <SectionTitle title="Permissions" />
        <PermissionsGroup />
        <SectionTitle title="Subscription" />
        <SubscriptionGroup />
        <SectionTitle title="Defaults" />
        <DefaultsGroup />
        <SectionTitle title="Blocking" />
        <Group>
          <LinkRow icon="grid" title="App Sets" route="/app-sets" />
        </Group>
        <SectionTitle title="About" />
        <AboutGroup />
        <SectionTitle title="Your data" />
        <DataGroup />
      </ScrollBody>
    </Screen>
  );
}
