import type { ReactNode } from 'react';
import { changeSettings } from '@/actions/settings';
import { Chips } from '@/components/ui/Chips';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { ALERT_INTERVALS_MIN, SNOOZE_PRESETS_MIN } from '@/constants/limits';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';
import { formatMinutes } from '@/utils/format';

export function DefaultsGroup(): ReactNode {
  const run = useAction();
  const settings = useAppState((state) => state.settings);
  return (
    <Group>
      <Row icon="moon" title="Snooze length" caption="When you snooze from an alert">
        <Chips
          tight
          label="Default snooze length"
          options={SNOOZE_PRESETS_MIN}
          chosen={settings.defaultSnoozeMin}
          titleOf={formatMinutes}
          onChoose={(defaultSnoozeMin) => run((app) => changeSettings(app, { defaultSnoozeMin }))}
        />
      </Row>
      <Row icon="bell" title="Alert interval" caption="For new reminders">
        <Chips
          tight
          label="Default alert interval"
          options={ALERT_INTERVALS_MIN}
          chosen={settings.defaultAlertIntervalMin}
          titleOf={formatMinutes}
          onChoose={(defaultAlertIntervalMin) =>
            run((app) => changeSettings(app, { defaultAlertIntervalMin }))
          }
        />
      </Row>
    </Group>
  );
}
