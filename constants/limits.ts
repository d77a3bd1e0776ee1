export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 500;
export const MAX_APP_SET_NAME_LENGTH = 40;

export const MAX_OPEN_REMINDERS = 5000;
export const MAX_TEMPLATES = 500;
export const MAX_APP_SETS = 50;

export const ALERT_INTERVALS_MIN = [1, 5, 10, 15, 30];
export const SNOOZE_PRESETS_MIN = [5, 10, 30, 60];

export interface Range {
  min: number;
  max: number;
}

export const SNOOZE_MINUTES: Range = { min: 1, max: 240 };
export const FOCUS_MINUTES: Range = { min: 5, max: 240 };
export const REPEAT_EVERY_DAYS: Range = { min: 1, max: 365 };
