export type DecimalSeparator = '.' | ',';

export type NumberError =
  'empty' | 'malformed' | 'negative' | 'tooManyDecimals' | 'belowMinimum' | 'aboveMaximum';

export type NumberResult = { ok: true; value: number } | { ok: false; error: NumberError };

/** `minimum` and `maximum` are scaled like the result: with 2 fraction digits, 1 means 0.01. */
export interface NumberLimits {
  fractionDigits: 0 | 1 | 2;
  minimum: number;
  maximum: number;
}

const NUMBER_CHARACTERS = /^[\d.,\s'’]+$/;
// Inner groups of two digits are the Indian convention: 1,23,456.
const INTEGER_PART = /^(\d*|[1-9]\d{0,2}([.,\s'’])(\d{2,3}\2)*\d{3})$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Parses typed text into an integer scaled by `10 ** fractionDigits`, with no floating point.
 * A keypad may offer only one of "." and ",", so both are decimal marks in every locale.
 */
export function parseScaledInteger(
  text: string,
  decimalSeparator: DecimalSeparator,
  { fractionDigits, minimum, maximum }: NumberLimits,
): NumberResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: false, error: 'empty' };
  if (/^[-−–]/.test(trimmedText)) return { ok: false, error: 'negative' };
  if (!NUMBER_CHARACTERS.test(trimmedText) || !/\d/.test(trimmedText)) {
    return { ok: false, error: 'malformed' };
  }

  const markIndex = findDecimalMarkIndex(trimmedText, decimalSeparator) ?? trimmedText.length;
  const integerPart = trimmedText.slice(0, markIndex);
  const fractionPart = trimmedText.slice(markIndex + 1);
  if (!INTEGER_PART.test(integerPart) || /\D/.test(fractionPart)) {
    return { ok: false, error: 'malformed' };
  }
  if (fractionPart.length > fractionDigits) return { ok: false, error: 'tooManyDecimals' };

  const value = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(fractionDigits, '0'));
  if (value < minimum) return { ok: false, error: 'belowMinimum' };
  if (value > maximum) return { ok: false, error: 'aboveMaximum' };
  return { ok: true, value };
}

/** The last "." or "," is the decimal mark, unless it repeats or the locale groups digits with it. */
function findDecimalMarkIndex(text: string, decimalSeparator: DecimalSeparator): number | null {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index === -1) return null;

  const mark = text.charAt(index);
  const isRepeated = text.indexOf(mark) !== index;
  const isLocaleGrouping = mark !== decimalSeparator && SINGLE_GROUP.test(text);
  return isRepeated || isLocaleGrouping ? null : index;
}

/** The inverse of `parseScaledInteger`: ASCII digits, no grouping. */
export function formatScaledInteger(
  value: number,
  decimalSeparator: DecimalSeparator,
  fractionDigits: number,
): string {
  return (value / 10 ** fractionDigits).toFixed(fractionDigits).replace('.', decimalSeparator);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
