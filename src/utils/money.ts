import { parseScaledInteger, type DecimalSeparator, type NumberResult } from './numbers';

export const MAX_AMOUNT_CENTS = 9_999_999;

/** Cents are hundredths of the currency unit in every currency. */
export const CENT_DIGITS = 2;
export const CENTS_PER_UNIT = 10 ** CENT_DIGITS;

export interface MoneyNotation {
  currency: string;
  currencySymbol: string;
  decimalSeparator: DecimalSeparator;
}

type NetSign = 'profit' | 'zero' | 'loss';

const LEADING_CURRENCY_SYMBOL = /^[A-Z]{0,2}[$€£¥₹]/i;

export function parseAmountCents(
  text: string,
  notation: MoneyNotation,
  minimumCents = 1,
): NumberResult {
  return parseScaledInteger(removeCurrency(text.trim(), notation), notation.decimalSeparator, {
    fractionDigits: CENT_DIGITS,
    minimum: minimumCents,
    maximum: MAX_AMOUNT_CENTS,
  });
}

/** An amount pasted from a platform's app carries a currency symbol or code at one end. */
export function removeCurrency(text: string, { currency, currencySymbol }: MoneyNotation): string {
  if (LEADING_CURRENCY_SYMBOL.test(text)) return text.replace(LEADING_CURRENCY_SYMBOL, '');
  for (const affix of [currency, currencySymbol]) {
    if (text.startsWith(affix)) return text.slice(affix.length);
    if (text.endsWith(affix)) return text.slice(0, -affix.length);
  }
  return text;
}

export function getNetSign(netCents: number): NetSign {
  if (netCents === 0) return 'zero';
  return netCents > 0 ? 'profit' : 'loss';
}
