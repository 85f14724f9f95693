import type { ImportResult, Layout } from '@keyround/core/transfer/contract';

const ANSWERABLE = [
  'which_sheet',
  'which_date_order',
  'which_decimal_mark',
  'column_missing',
  'column_repeated',
];

/** Parts a dry run's errors into those that an answer on the screen settles, and those that the file must. */
export function sortErrors({ errors, error_count }: ImportResult) {
  const open = errors.filter(({ code }) => ANSWERABLE.includes(code));
  const faults = errors.filter((error) => !open.includes(error));
  return { open, faults, faultCount: error_count - open.length };
}

/** Each column's field once the one at `index` is read as `field`, which no other column then is. */
export const remapped = ({ columns }: Layout, index: number, field: string | null) => ({
  columns: columns.map((column, position) => {
    if (position === index) return field ?? '';
    return column.field === field ? '' : (column.field ?? '');
  }),
});
