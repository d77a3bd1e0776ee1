import type { OccurrenceState } from '@/types/reminder';
import type { Tone } from './colors';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export const STATE_TONES: Record<OccurrenceState, Tone> = {
  scheduled: 'primary',
  overdue: 'error',
  snoozed: 'tertiary',
  completed: 'success',
  skipped: 'tertiary',
};

export const NEEDS_SCREEN_TIME = 'Allow Screen Time to block apps';
export const SILENT_MODE_NOTE = 'Silent Mode mutes alerts, so keep the ringer on.';
