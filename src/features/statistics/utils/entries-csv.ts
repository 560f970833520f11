import type { EntryDetails } from '@/features/entries/schema';
import { getSignedCents } from '@/features/entries/utils/totals';
import type { Messages } from '@/i18n/messages/en';
import { CENT_DIGITS, type MoneyNotation } from '@/utils/money';
import { formatScaledInteger } from '@/utils/numbers';

// Without it, Excel decodes the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PREFIX = /^\s*[=+\-@]/;

/** The apostrophe stops a spreadsheet from evaluating the text as a formula. */
function quoteText(text: string | null): string {
  if (!text) return '';
  const literalText = FORMULA_PREFIX.test(text) ? `'${text}` : text;
  return `"${literalText.replace(/"/g, '""')}"`;
}

/** Expenses are negative, so the amount column sums to the net. */
export function serializeEntriesCsv(
  entries: readonly EntryDetails[],
  { currency, decimalSeparator }: MoneyNotation,
  labels: Messages['statistics']['csv'],
): string {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  const header = [
    labels.date,
    labels.kind,
    labels.lookup,
    labels.amount,
    labels.currency,
    labels.vehicle,
    labels.note,
  ];
  const rows = entries.map((entry) => [
    entry.date,
    labels[entry.kind],
    quoteText(entry.lookupName),
    formatScaledInteger(getSignedCents(entry), decimalSeparator, CENT_DIGITS),
    currency,
    quoteText(entry.vehicleName),
    quoteText(entry.note),
  ]);
  return (
    BYTE_ORDER_MARK + [header, ...rows].map((cells) => `${cells.join(delimiter)}\r\n`).join('')
  );
}
