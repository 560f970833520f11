import { createMoneyFormatters } from './money-formatters';

it.each([
  ['en-US', 'USD', 231_815, '$2,318.15'],
  ['en-US', 'USD', -5_000, '−$50.00'],
  ['en-US', 'USD', -0, '$0.00'],
  ['pt-BR', 'BRL', -123_456_789, '−R$\u00a01.234.567,89'],
  ['es-CL', 'CLP', 1_500_000, '$15.000'],
  ['es-CL', 'CLP', 1_500_050, '$15.000,50'],
])('in %s and %s, formats %i cents as %s', (locale, currency, cents, expectedText) => {
  expect(createMoneyFormatters(locale, currency).formatMoney(cents)).toBe(expectedText);
});

it.each([
  [100, '+$1.00'],
  [0, '$0.00'],
  [-100, '−$1.00'],
])('formats %i cents with a sign as %s', (cents, expectedText) => {
  expect(createMoneyFormatters('en-US', 'USD').formatSignedMoney(cents)).toBe(expectedText);
});

it('formats an amount for editing with the decimal mark and no grouping', () => {
  expect(createMoneyFormatters('pt-BR', 'BRL').formatAmountInput(123_480)).toBe('1234,80');
});
