import { sortMatchesFirst } from './arrays';

it('sorts matches first, with each group in its original order', () => {
  expect(sortMatchesFirst([5, 4, 1, 2], (value) => value % 2 === 0)).toEqual([4, 2, 5, 1]);
});
