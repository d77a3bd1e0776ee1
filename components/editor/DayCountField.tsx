import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/ui/TextField';
import { parseCount } from '@/utils/text';

interface DayCountFieldProps {
  days: number;
  error?: string;
  onChange(days: number): void;
}

export function DayCountField({ days, error, onChange }: DayCountFieldProps): ReactNode {
  // What was typed stays on screen, even if it is no number, until a template replaces the value.
  const [typed, setTyped] = useState(String(days));
  const text = Object.is(parseCount(typed), days) ? typed : String(days);

  function type(newText: string): void {
    setTyped(newText);
    onChange(parseCount(newText));
  }

  return (
    <TextField
      label="Number of days"
      keyboardType="number-pad"
      selectTextOnFocus
      value={text}
      onChangeText={type}
      error={error}
    />
  );
}
