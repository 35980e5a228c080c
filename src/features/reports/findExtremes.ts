type Extremes<Item> = { highest: Item; lowest: Item };

/** Returns the first item with the highest value and the first with the lowest. */
export function findExtremes<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Extremes<Item> {
  const values = items.map(getValue);
  return {
    highest: items[values.indexOf(Math.max(...values))],
    lowest: items[values.indexOf(Math.min(...values))],
  };
}
