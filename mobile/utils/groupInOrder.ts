/** Groups `items` by title, in the order in which the titles first occur. */
export function groupInOrder<Item>(items: Item[], getTitle: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const title = getTitle(item);
    groups.set(title, [...(groups.get(title) ?? []), item]);
  }
  return [...groups];
}
