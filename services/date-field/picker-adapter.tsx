import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import type { DateFieldProps } from './date-field';

export function SystemDateField({
  label,
  mode,
  value,
  colors,
  onChange,
}: DateFieldProps): ReactNode {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      value={value}
      accentColor={colors.primary}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}
