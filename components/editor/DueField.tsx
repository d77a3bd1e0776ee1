import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ErrorText } from '@/components/ui/ErrorText';
import { Group } from '@/components/ui/Group';
import { useApp } from '@/hooks/use-app';
import { nextDueTime } from '@/rules/repeats';
import { dayOf, timeOfDayOf, wallTimeOn } from '@/rules/time';
import type { ReminderFields } from '@/types/reminder';
import type { TimeOfDay, WallTime } from '@/types/time';
import { Field } from './Field';
import { DateRow, TimeRow } from './TimeRows';

export function DueField({ isNew }: { isNew: boolean }): ReactNode {
  const { clock } = useApp().services;
  const { getValues, setValue } = useFormContext<ReminderFields>();
  const { field, fieldState } = useController<ReminderFields, 'dueAt'>({ name: 'dueAt' });
  const [isDateChosen, setDateChosen] = useState(!isNew);
  const day = dayOf(field.value);
  const time = timeOfDayOf(field.value);

  /** A weekly repeat on just the date's own weekday moves with the date. */
  function change(dueAt: WallTime): void {
    const rule = getValues('repeatRule');
    if (rule?.kind === 'weekly' && rule.daysOfWeek.every((weekday) => weekday === day.getDay())) {
      setValue('repeatRule', { kind: 'weekly', daysOfWeek: [dayOf(dueAt).getDay()] });
    }
    field.onChange(dueAt);
  }

  function changeDay(newDay: Date): void {
    setDateChosen(true);
    change(wallTimeOn(newDay, time));
  }

  /** Until a date or a weekday is chosen, a time means its next occurrence, as on an alarm clock. */
  function changeTime(newTime: TimeOfDay): void {
    const now = clock.now();
    const keepsDay = isDateChosen || getValues('repeatRule')?.kind === 'weekly';
    change(
      keepsDay
        ? wallTimeOn(day, newTime)
        : nextDueTime({ kind: 'daily' }, wallTimeOn(now, newTime), now),
    );
  }

  return (
    <Field name="dueAt">
      <Group>
        <DateRow day={day} onChange={changeDay} />
        <TimeRow time={time} onChange={changeTime} />
      </Group>
      <ErrorText message={fieldState.error?.message} />
    </Field>
  );
}
