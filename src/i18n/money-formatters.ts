import { CENT_DIGITS, CENTS_PER_UNIT, type MoneyNotation } from '@/utils/money';
import { formatScaledInteger } from '@/utils/numbers';

const MINUS_SIGN = '\u2212';

export interface MoneyFormatters {
  notation: MoneyNotation;
  formatMoney: (cents: number) => string;
  /** Also shows a plus sign on a positive amount. */
  formatSignedMoney: (cents: number) => string;
  /** Returns the editable text of an amount field; null gives an empty field. */
  formatAmountInput: (cents: number | null) => string;
}

/** Hermes on iOS ignores `signDisplay`, so signs are added here. */
export function getSignPrefix(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : MINUS_SIGN;
}

export function createMoneyFormatters(locale: string, currency: string): MoneyFormatters {
  const options = { style: 'currency', currency, numberingSystem: 'latn' } as const;
  const nativeFormat = new Intl.NumberFormat(locale, options);
  const centsFormat = new Intl.NumberFormat(locale, {
    ...options,
    minimumFractionDigits: CENT_DIGITS,
    maximumFractionDigits: CENT_DIGITS,
  });

  // Hermes on iOS has no formatToParts, so the notation is read from formatted samples.
  const sample = centsFormat.format(1.25);
  const decimalSeparator = sample.includes('1,25') ? ',' : '.';
  const currencySymbol = sample.replace(/1.25|[\u200e\u200f]/g, '').trim();
  const hasMinorUnit = /1\D0/.test(nativeFormat.format(1));

  function formatMagnitude(cents: number): string {
    const format = hasMinorUnit || cents % CENTS_PER_UNIT !== 0 ? centsFormat : nativeFormat;
    return format.format(Math.abs(cents) / CENTS_PER_UNIT);
  }

  return {
    notation: { currency, currencySymbol, decimalSeparator },
    formatMoney: (cents) => (cents < 0 ? MINUS_SIGN : '') + formatMagnitude(cents),
    formatSignedMoney: (cents) => getSignPrefix(cents) + formatMagnitude(cents),
    formatAmountInput: (cents) =>
      cents === null ? '' : formatScaledInteger(cents, decimalSeparator, CENT_DIGITS),
  };
}
