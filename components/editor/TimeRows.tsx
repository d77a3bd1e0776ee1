import { createElement, type ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { useDateField } from '@/hooks/use-date-field';
import { useColors } from '@/hooks/use-theme';
import { fromTimeOfDay, timeOfDayOf, toWallTime } from '@/rules/time';
import type { DateFieldProps } from '@/services/date-field/date-field';
import type { TimeOfDay } from '@/types/time';

export function DateRow({ day, onChange }: { day: Date; onChange(day: Date): void }): ReactNode {
  return (
    <Row
      icon="calendar"
      title="Date"
      accessory={<Picker label="Date" mode="date" value={day} onChange={onChange} />}
    />
  );
}

export function TimeRow({
  time,
  onChange,
}: {
  time: TimeOfDay;
  onChange(time: TimeOfDay): void;
}): ReactNode {
  const picker = (
    <Picker
      label="Time"
      mode="time"
      value={fromTimeOfDay(time)}
      onChange={(picked) => onChange(timeOfDayOf(toWallTime(picked)))}
    />
  );
  return <Row icon="clock" title="Time" accessory={picker} />;
}

function Picker(props: Omit<DateFieldProps, 'colors'>): ReactNode {
  return createElement(useDateField(), { ...props, colors: useColors() });
}
