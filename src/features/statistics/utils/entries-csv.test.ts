import { getMessages } from '@/i18n/catalogs';
import { createMoneyFormatters } from '@/i18n/money-formatters';
import { buildEntry } from '@test/builders';

import { serializeEntriesCsv } from './entries-csv';

function serializeEntry(fields, locale = 'en-US', currency = 'USD') {
  const entry = buildEntry({ lookupName: 'Uber', vehicleName: null, ...fields });
  return serializeEntriesCsv(
    [entry],
    createMoneyFormatters(locale, currency).notation,
    getMessages(locale).statistics.csv,
  );
}

it('writes a byte order mark, a header and comma-separated rows', () => {
  expect(serializeEntry({ amountCents: 123_450 })).toBe(
    '\ufeffDate,Type,Platform or category,Amount,Currency,Vehicle,Note\r\n2027-01-23,Earning,"Uber",1234.50,USD,,\r\n',
  );
});

it('uses semicolons where the decimal mark is a comma', () => {
  const csv = serializeEntry(
    { kind: 'expense', lookupName: 'Combustível', amountCents: 3_205 },
    'pt-BR',
    'BRL',
  );

  expect(csv).toContain('2027-01-23;Gasto;"Combustível";-32,05;BRL;;');
});

it('quotes delimiters, quotes and line breaks', () => {
  expect(serializeEntry({ note: 'a, "b"\nc' })).toContain('"a, ""b""\nc"');
});

describe.each(['note', 'lookupName', 'vehicleName'])('the field %s', (field) => {
  it.each(['=1+1', '+55 11', '-2', '@SUM(A1)', '\t=1+1'])('keeps %j as text', (text) => {
    expect(serializeEntry({ [field]: text })).toContain(`"'${text}"`);
  });
});
