/** Replaces the element that has the id of `item`, or appends `item`. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existingItem) => (existingItem.id === item.id ? item : existingItem))
    : [...items, item];
}
