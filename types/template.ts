import type { ReminderOptions } from './reminder';
import type { Instant, TimeOfDay } from './time';

export const TEMPLATE_CATEGORIES = ['routine', 'chore', 'study', 'habit', 'other'] as const;

type TemplateCategory = (typeof TEMPLATE_CATEGORIES)[number];

export interface TemplateFields extends ReminderOptions {
  name: string;
  category: TemplateCategory;
  timeOfDay: TimeOfDay;
}

export interface Template extends TemplateFields {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
}
