import type { ReactNode } from 'react';
import { DARK } from '@/constants/colors';
import { fromWallTime, toWallTime } from '@/rules/time';
import type { DateFieldProps } from '@/services/date-field/date-field';

export function BrowserDateField({
  label,
  mode,
  value,
  colors,
  onChange,
}: DateFieldProps): ReactNode {
  const [date, time] = toWallTime(value).split('T');

  function change(typed: string): void {
    const picked = fromWallTime(mode === 'date' ? `${typed}T${time}` : `${date}T${typed}`);
    if (!Number.isNaN(picked.getTime())) onChange(picked);
  }

  return (
    <input
      aria-label={label}
      type={mode}
      value={mode === 'date' ? date : time}
      onChange={(event) => change(event.target.value)}
      style={{
        font: '16px system-ui',
        padding: 8,
        border: 0,
        borderRadius: 8,
        color: colors.text,
        background: colors.raised,
        colorScheme: colors === DARK ? 'dark' : 'light',
      }}
    />
  );
}
