import { getInitial, isWithinLength, normalizeText, STORABLE_TEXT } from './text';

it.each(['MANUTENÇÃO', 'manutencao', 'Manutenção ', 'Manutenc\u0327a\u0303o'])(
  'normalizes %j to "manutencao"',
  (name) => {
    expect(normalizeText(name)).toBe('manutencao');
  },
);

it.each([
  ['abc', true],
  ['abcd', false],
  ['🛵🛵🛵', true],
  ['🛵🛵🛵🛵', false],
])('isWithinLength(%j, 3) returns %s', (text, expectedResult) => {
  expect(isWithinLength(text, 3)).toBe(expectedResult);
});

it.each([
  ['São João 🛵', true],
  ['a\u0000b', false],
  ['a\ud83db', false],
])('STORABLE_TEXT matches %j: %s', (text, expectedResult) => {
  expect(STORABLE_TEXT.test(text)).toBe(expectedResult);
});

it('keeps a surrogate pair whole in an initial', () => {
  expect(getInitial('🛵 Moto')).toBe('🛵');
});
