import { View } from 'react-native';
import { Stack } from '../Stack';
import { CardEntry } from './CardEntry';
import { endColumnsOf, entryMaker, type Entry, type ListDeclaration } from './declaration';
import { TableFoot, TableHead } from './Table';
import { TableEntry } from './TableEntry';
import { useFitsTable } from './tableLayout';

type Props<Item, SortKey extends string> = ListDeclaration<Item, SortKey> & { items: readonly Item[] };

/** A few records inside a screen that scrolls. All are drawn at once, so a long list takes `PagedList`. */
export function ShortList<Item, SortKey extends string>({
  items,
  columns,
  onOpen,
  sort,
  onSort,
  statusSortKey,
  ...declaration
}: Props<Item, SortKey>) {
  const fitsTable = useFitsTable(columns);
  if (items.length === 0) return null;
  const entries = items.map(entryMaker(items, declaration).entryAt);
  const propsOf = (entry: Entry<Item>) => ({ entry, onPress: onOpen && (() => onOpen(entry.item)) });

  if (!fitsTable || !columns) {
    return (
      <Stack>
        {entries.map((entry) => (
          <CardEntry key={entry.key} {...propsOf(entry)} />
        ))}
      </Stack>
    );
  }
  const table = { columns, ...endColumnsOf(entries.map(({ content }) => content)) };
  return (
    <View role="table">
      <TableHead {...table} sort={sort} onSort={onSort} statusSortKey={statusSortKey} />
      {entries.map((entry) => (
        <TableEntry key={entry.key} {...table} {...propsOf(entry)} />
      ))}
      <TableFoot />
    </View>
  );
}
