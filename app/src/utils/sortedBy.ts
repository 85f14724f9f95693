import { searchText } from '@keyround/core/values/searchText';

type Rank = string | number;

/** The twin of the database's `natural_order` of `search_text`: "Lift 2" comes before "lift 10". */
export const inTextOrder = (text: string) =>
  searchText(text).replace(/\d+/g, (digits) => digits.padStart(6, '0'));

/** A list that is whole on the device, in a table's order. Equal items stay in the order given. */
export function sortedBy<Item>(
  items: readonly Item[],
  rankOf: (item: Item) => Rank,
  direction: 'asc' | 'desc' = 'asc',
) {
  const sign = direction === 'asc' ? 1 : -1;
  return items
    .map((item) => {
      const rank = rankOf(item);
      return { item, rank: typeof rank === 'string' ? inTextOrder(rank) : rank };
    })
    .sort((a, b) => sign * (Number(a.rank > b.rank) - Number(a.rank < b.rank)))
    .map(({ item }) => item);
}
