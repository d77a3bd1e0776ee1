import * as v from 'valibot';
import { ALERT_INTERVALS_MIN, SNOOZE_MINUTES } from '@/constants/limits';
import { wholeNumber } from './basics';

export const snoozeMinutesSchema = wholeNumber(SNOOZE_MINUTES, 'minutes');

export const alertIntervalSchema = v.picklist(ALERT_INTERVALS_MIN, 'Choose a listed interval');
