import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';
import type { Range } from '@/constants/limits';
import { Refusal } from '@/utils/errors';

/** The longest emoji takes 15 UTF-16 units. Longer text is refused without being counted. */
const MAX_UNITS_PER_CHARACTER = 16;

/** Required text on one line. Line breaks and stray spaces from a paste become single spaces. */
export function singleLine(maxLength: number, whenEmpty: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(/[\s\0-\x1f\u200b]+/g, ' ')),
    freeText(maxLength),
    v.nonEmpty(whenEmpty),
  );
}

export function freeText(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    // SQLite reads text only up to a NUL.
    v.transform((text) => text.replaceAll('\0', '').trim()),
    v.check((text) => fits(text, maxLength), `Use ${maxLength} characters or fewer`),
  );
}

export function wholeNumber({ min, max }: Range, unit: string): v.GenericSchema<number> {
  const message = `Choose from ${min} to ${max} ${unit}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

/** The cleaned input, or a refusal with the message that its form would show. */
export function validated<T>(schema: v.GenericSchema<T>, input: T): T {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new Refusal(result.issues[0].message);
  return result.output;
}

function fits(text: string, maxLength: number): boolean {
  return text.length <= maxLength * MAX_UNITS_PER_CHARACTER && countGraphemes(text) <= maxLength;
}
