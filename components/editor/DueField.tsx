import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ErrorText } from '@/components/ui/ErrorText';
import { Group } from '@/components/ui/Group';
import { dayOf, timeOfDayOf, wallTimeOn } from '@/rules/time';
import type { ReminderFields } from '@/types/reminder';
import { Field } from './Field';
import { DateRow, TimeRow } from './TimeRows';

export function DueField(): ReactNode {
  const { field, fieldState } = useController<ReminderFields, 'dueAt'>({ name: 'dueAt' });
  const day = dayOf(field.value);
  const time = timeOfDayOf(field.value);
  return (
    <Field name="dueAt">
      <Group>
        <DateRow day={day} onChange={(newDay) => field.onChange(wallTimeOn(newDay, time))} />
        <TimeRow time={time} onChange={(newTime) => field.onChange(wallTimeOn(day, newTime))} />
      </Group>
      <ErrorText message={fieldState.error?.message} />
    </Field>
  );
}
