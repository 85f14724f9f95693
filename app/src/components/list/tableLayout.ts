import { StyleSheet, useWindowDimensions } from 'react-native';
import { unlayered } from '../../theme/browserOnly';
import { height, space, WIDE_FROM_PT } from '../../theme/measures';
import { cached } from '../../utils/cached';
import type { Column, endColumnsOf } from './declaration';

export type TableLayout<Item, SortKey extends string = string> = ReturnType<typeof endColumnsOf> & {
  columns: readonly Column<Item, SortKey>[];
};
type Sized = Pick<Column<never>, 'flex' | 'align'>;

/** The side bar, the gutters, the rows' icons and the status column. */
const AROUND_COLUMNS_PT = 550;
const NARROWEST_COLUMN_PT = 80;

/** In less room than this, words would break in the middle, so the list stays cards. The first column counts twice. */
export function useFitsTable(columns: readonly unknown[] = []) {
  const needed = AROUND_COLUMNS_PT + NARROWEST_COLUMN_PT * (columns.length + 1);
  return useWindowDimensions().width >= Math.max(WIDE_FROM_PT, needed);
}

export const weightOf = ({ flex }: Sized, index: number) => flex ?? (index === 0 ? 2 : 1);

/** About how wide a column of weight 1 is. */
export function useColumnUnitPt(columns: readonly Sized[]) {
  const roomPt = useWindowDimensions().width - AROUND_COLUMNS_PT - columns.length * space.inset;
  return roomPt / columns.map(weightOf).reduce((sum, weight) => sum + weight, 0);
}

const weighing = cached((flex: number) => StyleSheet.create({ own: { flex } }).own);

export const shareOf = (column: Sized, index: number) => [
  weighing(weightOf(column, index)),
  column.align === 'right' && tableStyles.atRight,
];

export const tableStyles = StyleSheet.create({
  line: {
    ...unlayered,
    minHeight: height.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inset,
    paddingHorizontal: space.inset,
  },
  cell: { ...unlayered, flexDirection: 'row', alignItems: 'center' },
  atRight: { justifyContent: 'flex-end' },
  pills: { ...unlayered, width: 140, paddingLeft: space.inset },
  controls: { width: 132, alignItems: 'flex-end' },
});
