import { parseScaledInteger } from './numbers';

const WHOLE_NUMBER = { fractionDigits: 0, minimum: 0, maximum: 9_999_999 };

it.each([
  ['12.300', ',', 12_300],
  ['12,300', '.', 12_300],
  ['1.234.567', ',', 1_234_567],
  ['1,23,456', '.', 123_456],
  ["12'300", '.', 12_300],
  ['012300', '.', 12_300],
])('parses %j with the decimal separator %j as %i', (text, decimalSeparator, expectedValue) => {
  expect(parseScaledInteger(text, decimalSeparator, WHOLE_NUMBER)).toEqual({
    ok: true,
    value: expectedValue,
  });
});

it('rejects a fraction in a whole number', () => {
  expect(parseScaledInteger('12300.4', ',', WHOLE_NUMBER)).toEqual({
    ok: false,
    error: 'tooManyDecimals',
  });
});
