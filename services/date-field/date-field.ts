import type { ComponentType } from 'react';
import type { Palette } from '@/constants/colors';

export interface DateFieldProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  colors: Palette;
  onChange(value: Date): void;
}

/** The system's date picker has no browser version, so it is handed in like a service. */
export type DateField = ComponentType<DateFieldProps>;
