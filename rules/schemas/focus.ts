import * as v from 'valibot';
import { FOCUS_MINUTES } from '@/constants/limits';
import type { FocusFields } from '@/types/focus';
import { appSetChoiceSchema } from './app-set';
import { wholeNumber } from './basics';

export const focusSchema: v.GenericSchema<FocusFields> = v.object({
  plannedMin: wholeNumber(FOCUS_MINUTES, 'minutes'),
  appSetId: appSetChoiceSchema,
  strict: v.boolean(),
});
