export interface Settings {
  defaultSnoozeMin: number;
  defaultAlertIntervalMin: number;
  diagnosticsOn: boolean;
  ratingPromptShown: boolean;
  onboardingDone: boolean;
}
