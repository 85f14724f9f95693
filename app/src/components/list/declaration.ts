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
  /** For the column of pills that a table adds. */
  statusSortKey?: SortKey;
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

type Wording<Item> = Pick<ListDeclaration<Item>, 'row' | 'groupOf' | 'keyOf'>;

/** Words an item only when asked, since a long list draws few of them. */
export function entryMaker<Item>(items: readonly Item[], { row, groupOf, keyOf }: Wording<Item>) {
  const keyAt = (item: Item, index: number) => keyOf?.(item) ?? (item as { id?: string }).id ?? String(index);

  function groupLabelAt(item: Item, index: number) {
    const [label, before] = [groupOf?.(item), items[index - 1]];
    return before !== undefined && groupOf?.(before) === label ? undefined : label;
  }

  const entryAt = (item: Item, index: number): Entry<Item> => ({
    key: keyAt(item, index),
    item,
    content: row(item),
    groupLabel: groupLabelAt(item, index),
  });
  return { keyAt, groupLabelAt, entryAt };
}

/** The columns that a table adds after the declared ones. */
export const endColumnsOf = (contents: readonly RowContent[]) => ({
  hasPills: contents.some(({ pill }) => Boolean(pill)),
  hasControls: contents.some(({ trailing }) => Boolean(trailing)),
});

const REWORDED_ROWS = 50;

/** `endColumnsOf` for a list of any length: it words the first rows on each render, and each of the others once. */
export function createEndColumns<Item>() {
  let known: readonly Item[] = [];
  const needs: ReturnType<typeof endColumnsOf>[] = [];
  return (items: readonly Item[], row: Wording<Item>['row']) => {
    items.forEach((item, index) => {
      if (index < REWORDED_ROWS || item !== known[index]) needs[index] = endColumnsOf([row(item)]);
    });
    known = items;
    needs.length = items.length;
    return {
      hasPills: needs.some((each) => each.hasPills),
      hasControls: needs.some((each) => each.hasControls),
    };
  };
}
