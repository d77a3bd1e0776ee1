import type { ReactNode } from 'react';
import { get, useController } from 'react-hook-form';
import { Chips } from '@/components/ui/Chips';
import { ErrorText } from '@/components/ui/ErrorText';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import type { Schedule, RepeatRule } from '@/types/reminder';
import { DayCountField } from './DayCountField';
import { Field } from './Field';
import { WeekdayPicker } from './WeekdayPicker';

const TITLES = {
  none: 'Never',
  daily: 'Daily',
  weekdays: 'Weekdays',
  weekly: 'Weekly',
  everyN: 'Every few days',
};
type Kind = keyof typeof TITLES;

/** `weekday` is the day that a weekly repeat starts with. */
export function RepeatField({ weekday }: { weekday: number }): ReactNode {
  const { field, fieldState } = useController<Schedule, 'repeatRule'>({
    name: 'repeatRule',
    // A time that has passed is fine for a repeat.
    rules: { deps: ['dueAt'] },
  });
  const rule = field.value;

  function choose(kind: Kind): void {
    if (kind !== rule?.kind) field.onChange(startingRule(kind, weekday));
  }

  return (
    <Field name="repeatRule">
      <Group>
        <Row icon="repeat" title="Repeat">
          <Chips
            label="Repeat"
            options={Object.keys(TITLES) as Kind[]}
            chosen={rule?.kind ?? 'none'}
            titleOf={(kind) => TITLES[kind]}
            onChoose={choose}
          />
          {rule?.kind === 'weekly' && (
            <>
              <WeekdayPicker
                chosen={rule.daysOfWeek}
                onChange={(daysOfWeek) => field.onChange({ ...rule, daysOfWeek })}
              />
              <ErrorText message={get(fieldState.error, 'daysOfWeek.message')} />
            </>
          )}
          {rule?.kind === 'everyN' && (
            <DayCountField
              days={rule.everyN}
              onChange={(everyN) => field.onChange({ ...rule, everyN })}
              error={get(fieldState.error, 'everyN.message')}
            />
          )}
        </Row>
      </Group>
    </Field>
  );
}

function startingRule(kind: Kind, weekday: number): RepeatRule | null {
  if (kind === 'none') return null;
  if (kind === 'weekly') return { kind, daysOfWeek: [weekday] };
  return kind === 'everyN' ? { kind, everyN: 2 } : { kind };
}
