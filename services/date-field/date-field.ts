import type { ComponentType } from 'react';

export interface DateFieldProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  accentColor: string;
  onChange(value: Date): void;
}

/** The system's date picker has no browser version, so it is handed in like a service. */
export type DateField = ComponentType<DateFieldProps>;
