/** Returns the items that satisfy `predicate`, then the others, each group in its original order. */
export function sortMatchesFirst<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): Item[] {
  return [...items.filter(predicate), ...items.filter((item) => !predicate(item))];
}
