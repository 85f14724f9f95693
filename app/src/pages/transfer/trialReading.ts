import type { ImportResult, Layout } from '@keyround/core/transfer/contract';

const ANSWERABLE = [
  'which_sheet',
  'which_date_order',
  'which_decimal_mark',
  'column_missing',
  'column_repeated',
];

export const SITE_FIELDS = ['site_id', 'site_ids'];
/** One answer can stand in for these fields, in every row that is silent. */
const DEFAULTED_FIELDS = [...SITE_FIELDS, 'role'];

export const lacksDefault = ({ field, code }: ImportResult['errors'][number]) =>
  DEFAULTED_FIELDS.includes(field ?? '') && ['column_missing', 'required', 'too_few'].includes(code);

/** Parts a dry run's errors into those that an answer on the screen settles, and those that the file must. */
export function sortErrors({ errors, error_count }: ImportResult) {
  const open = errors.filter((error) => ANSWERABLE.includes(error.code) || lacksDefault(error));
  const faults = errors.filter((error) => !open.includes(error));
  return { open, faults, faultCount: faults.length > 0 ? error_count - open.length : 0 };
}

/** Each column's field once the one at `index` is read as `field`, which no other column then is. */
export const remapped = ({ columns }: Layout, index: number, field: string | null) => ({
  columns: columns.map((column, position) => {
    if (position === index) return field ?? '';
    return column.field === field ? '' : (column.field ?? '');
  }),
});
