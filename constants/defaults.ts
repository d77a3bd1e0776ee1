import type { Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
  defaultSnoozeMin: 10,
  defaultAlertIntervalMin: 5,
  diagnosticsOn: false,
  ratingPromptShown: false,
  onboardingDone: false,
};
