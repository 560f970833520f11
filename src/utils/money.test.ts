import { createMoneyFormatters } from '@/i18n/money-formatters';

import { getNetSign, parseAmountCents } from './money';

const NOTATIONS = {
  'en-US': createMoneyFormatters('en-US', 'USD').notation,
  'pt-BR': createMoneyFormatters('pt-BR', 'BRL').notation,
  'es-PE': createMoneyFormatters('es-PE', 'PEN').notation,
  'de-DE': createMoneyFormatters('de-DE', 'EUR').notation,
};

describe.each(['en-US', 'pt-BR'])('parseAmountCents in %s', (locale) => {
  it.each([
    ['14,99', 1_499],
    ['14.99', 1_499],
    [' 14.99 ', 1_499],
    ['3,8', 380],
    ['19.99', 1_999],
    ['.5', 50],
    ['12.', 1_200],
    ['1.234,56', 123_456],
    ['1,234.56', 123_456],
    ['1 234,56', 123_456],
    ['1\u202f234,56', 123_456],
    ['99999.99', 9_999_999],
  ])('parses %j as %i cents', (text, expectedCents) => {
    expect(parseAmountCents(text, NOTATIONS[locale])).toEqual({ ok: true, value: expectedCents });
  });

  it.each([
    ['', 'empty'],
    ['0', 'belowMinimum'],
    ['-5', 'negative'],
    ['−$5.00', 'negative'],
    ['100000', 'aboveMaximum'],
    ['1e3', 'malformed'],
    ['12abc34', 'malformed'],
    ['12k', 'malformed'],
    ['1,2,3', 'malformed'],
    ['12 50', 'malformed'],
    ['.', 'malformed'],
    ['0.125', 'tooManyDecimals'],
    ['0,125', 'tooManyDecimals'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parseAmountCents(text, NOTATIONS[locale])).toEqual({ ok: false, error: expectedError });
  });
});

describe('parseAmountCents with a locale-specific notation', () => {
  it.each([
    ['pt-BR', '1.000', 100_000],
    ['pt-BR', 'R$ 25,00', 2_500],
    ['pt-BR', 'R$\u00a01.000', 100_000],
    ['en-US', '1,000', 100_000],
    ['en-US', '12.50 USD', 1_250],
    ['es-PE', 'S/ 12.50', 1_250],
    ['de-DE', '12,50 €', 1_250],
  ])('in %s parses %j as %i cents', (locale, text, expectedCents) => {
    expect(parseAmountCents(text, NOTATIONS[locale])).toEqual({ ok: true, value: expectedCents });
  });

  it.each([
    ['en-US', '1.000'],
    ['pt-BR', '1,000'],
  ])('in %s rejects the three decimals of %j', (locale, text) => {
    expect(parseAmountCents(text, NOTATIONS[locale])).toEqual({
      ok: false,
      error: 'tooManyDecimals',
    });
  });
});

it.each([
  [1, 'profit'],
  [0, 'zero'],
  [-1, 'loss'],
])('getNetSign(%i) returns %s', (netCents, expectedSign) => {
  expect(getNetSign(netCents)).toBe(expectedSign);
});
