import * as v from 'valibot';
import { DEFAULT_SETTINGS } from '@/constants/defaults';
import { alertIntervalSchema, snoozeMinutesSchema } from '@/rules/schemas/durations';
import type { KeyValues } from '@/services/key-values/key-values';
import type { Settings } from '@/types/settings';

const KEY = 'settings';

/** Each missing or damaged setting falls back by itself, so the sound ones are kept. */
const storedSettings = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    defaultSnoozeMin: v.fallback(snoozeMinutesSchema, DEFAULT_SETTINGS.defaultSnoozeMin),
    defaultAlertIntervalMin: v.fallback(
      alertIntervalSchema,
      DEFAULT_SETTINGS.defaultAlertIntervalMin,
    ),
    diagnosticsOn: v.fallback(v.boolean(), DEFAULT_SETTINGS.diagnosticsOn),
    ratingPromptShown: v.fallback(v.boolean(), DEFAULT_SETTINGS.ratingPromptShown),
    onboardingDone: v.fallback(v.boolean(), DEFAULT_SETTINGS.onboardingDone),
  }),
);

export async function loadSettings(keyValues: KeyValues): Promise<Settings> {
  const stored = v.safeParse(storedSettings, await keyValues.getItem(KEY));
  return stored.success ? stored.output : DEFAULT_SETTINGS;
}

export async function saveSettings(keyValues: KeyValues, settings: Settings): Promise<void> {
  await keyValues.setItem(KEY, JSON.stringify(settings));
}
