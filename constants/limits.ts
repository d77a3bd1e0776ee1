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

/** iOS holds 64 pending notifications, and silently drops the oldest beyond that. */
export const MAX_PENDING_ALERTS = 60;
export const MAX_ALERTS_PER_OCCURRENCE = 20;

/** Above this many apps, categories or sites in all, iOS silently shields nothing. */
export const MAX_SHIELDED_PER_KIND = 50;
/** Device Activity monitors at most this many intervals. */
export const MAX_WAKE_UPS = 20;
