/** The last group may be smaller. */
export const inGroupsOf = <Item>(size: number, items: readonly Item[]) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, n) => items.slice(n * size, (n + 1) * size));
