import * as v from 'valibot';
import { MAX_APP_SET_NAME_LENGTH } from '@/constants/limits';
import { singleLine } from './basics';

/** What a form holds while its block switch is on and no set has been chosen. Off is `null`. */
export const NO_SET_CHOSEN = '';

export const appSetChoiceSchema = v.nullable(
  v.pipe(v.string(), v.nonEmpty('Choose an app set to block')),
);

export const appSetNameSchema = singleLine(MAX_APP_SET_NAME_LENGTH, 'Enter a name');
