import { createContext, use } from 'react';
import type { DateField } from '@/services/date-field/date-field';

export const DateFieldContext = createContext<DateField | null>(null);

export function useDateField(): DateField {
  const field = use(DateFieldContext);
  if (!field) throw new Error('No date field was handed in');
  return field;
}
