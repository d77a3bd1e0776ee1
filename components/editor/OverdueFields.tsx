import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { AppSetRow } from '@/components/blocking/AppSetRow';
import { Chips } from '@/components/ui/Chips';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ALERT_INTERVALS_MIN } from '@/constants/limits';
import type { ReminderOptions } from '@/types/reminder';
import { formatMinutes } from '@/utils/format';
import { Field } from './Field';

/** What happens once a reminder is overdue. Both editors end with these. */
export function OverdueFields(): ReactNode {
  const interval = useOption('alertIntervalMin');
  const appSet = useOption('blockAppSetId');
  const proof = useOption('requireProof');
  const library = useOption('allowLibraryProof');
  const liveActivity = useOption('liveActivity');

  return (
    <>
      <SectionTitle title="When overdue" />
      <Field name="blockAppSetId">
        <Group>
          <Row icon="bell" title="Alert interval" caption="How soon it rings again">
            <Chips
              tight
              label="Alert interval"
              options={ALERT_INTERVALS_MIN}
              chosen={interval.value}
              titleOf={formatMinutes}
              onChoose={interval.onChange}
            />
          </Row>
          <AppSetRow {...appSet} />
          <SwitchRow
            icon="camera"
            title="Require proof"
            caption="Done only with a photo"
            value={proof.value}
            onChange={proof.onChange}
          />
          {proof.value && (
            <SwitchRow
              icon="image"
              title="Allow library"
              caption="An older photo counts too"
              value={library.value}
              onChange={library.onChange}
            />
          )}
        </Group>
      </Field>
      <Group>
        <SwitchRow
          icon="activity"
          title="Live Activity"
          caption="A timer on the Lock Screen"
          value={liveActivity.value}
          onChange={liveActivity.onChange}
        />
      </Group>
    </>
  );
}

interface Option<Value> {
  value: Value;
  error: string | undefined;
  onChange(value: Value): void;
}

function useOption<Name extends keyof ReminderOptions>(name: Name): Option<ReminderOptions[Name]> {
  const { field, fieldState } = useController({ name });
  return { value: field.value, error: fieldState.error?.message, onChange: field.onChange };
}
