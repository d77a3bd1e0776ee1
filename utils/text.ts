import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MAX_GLANCE_UNITS = 100;

/**
 * A title for a shield, widget or Live Activity, whose data has a size limit. Eighty letters fit
 * whole, but eighty emoji can take kilobytes.
 */
export function glanceTitle(title: string): string {
  if (title.length <= MAX_GLANCE_UNITS) return title;
  let kept = '';
  for (const character of splitGraphemes(title)) {
    if (kept.length + character.length >= MAX_GLANCE_UNITS) break;
    kept += character;
  }
  return `${kept}…`;
}

/** Arabic, Persian, Devanagari and full-width digits, which some number pads type. */
const OTHER_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९０１２３４５６７８９';

/** A typed whole number, or NaN. */
export function parseCount(text: string): number {
  const digits = text.trim().replace(/\D/g, (character) => {
    const position = OTHER_DIGITS.indexOf(character);
    return position === -1 ? character : String(position % 10);
  });
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
