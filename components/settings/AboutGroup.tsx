import type { ReactNode } from 'react';
import { changeSettings, rateApp } from '@/actions/settings';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';
import { LinkRow } from './LinkRow';

export function AboutGroup(): ReactNode {
  const run = useAction();
  const { ratingPromptShown, diagnosticsOn } = useAppState((state) => state.settings);
  return (
    <Group>
      {!ratingPromptShown && <Row icon="star" title="Rate the app" onPress={() => run(rateApp)} />}
      <SwitchRow
        icon="tool"
        title="Diagnostics"
        caption="Keeps crash reports for you to send. They hold no titles, notes or photos."
        value={diagnosticsOn}
        onChange={(isOn) => run((app) => changeSettings(app, { diagnosticsOn: isOn }))}
      />
      <LinkRow icon="file-text" title="Terms" route="/terms" />
      <LinkRow icon="eye-off" title="Privacy" route="/privacy" />
    </Group>
  );
}
