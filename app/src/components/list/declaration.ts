import type { ReactNode } from 'react';
import type { RowContent } from './ListRow';

export interface Column<Item, SortKey extends string = string> {
  label: string;
  /** Text is set in the table's type; anything else is drawn as given. */
  cell: (item: Item) => ReactNode;
  /** Its share of the width: 2 for the first column and 1 for the rest, unless given. */
  flex?: number;
  align?: 'right';
  sortKey?: SortKey;
}

export interface Sort<SortKey extends string = string> {
  key: SortKey;
  direction: 'asc' | 'desc';
}

/** One declaration gives cards on a phone and a table when wide. */
export interface ListDeclaration<Item, SortKey extends string = string> {
  /** The card. A table takes the icon, pill and trailing control from it too. */
  row: (item: Item) => RowContent;
  /** Without columns the list is cards at every width. */
  columns?: readonly Column<Item, SortKey>[];
  onOpen?: (item: Item) => void;
  /** A label over each run of items that share it. */
  groupOf?: (item: Item) => string;
  /** For items that have no `id`. */
  keyOf?: (item: Item) => string;
  sort?: Sort<SortKey>;
  onSort?: (sort: Sort<SortKey>) => void;
}

export interface Entry<Item> {
  key: string;
  item: Item;
  content: RowContent;
  /** Set on the first item of a group. */
  groupLabel?: string;
}

export function entriesOf<Item>(
  items: readonly Item[],
  { row, groupOf, keyOf }: Pick<ListDeclaration<Item>, 'row' | 'groupOf' | 'keyOf'>,
): Entry<Item>[] {
  const groups = items.map((item) => groupOf?.(item));
  return items.map((item, index) => ({
    key: keyOf?.(item) ?? (item as { id?: string }).id ?? String(index),
    item,
    content: row(item),
    groupLabel: groups[index] === groups[index - 1] ? undefined : groups[index],
  }));
}

/** The columns that a table adds after the declared ones. */
export const endColumnsOf = (entries: readonly Entry<unknown>[]) => ({
  hasPills: entries.some(({ content }) => Boolean(content.pill)),
  hasControls: entries.some(({ content }) => Boolean(content.trailing)),
});
