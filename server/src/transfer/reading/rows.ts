import { isNeeded } from '@keyround/core/transfer/fields';
import { textOf, type Column, type columnReader } from './columns';
import { readInterval } from './intervals';
import { excerpt, isFilled, type Fault, type Line } from './table';

export type Value = string | number | boolean | string[] | null;
export type Values = Record<string, Value | undefined>;

/** What one line says. A field that it leaves as it is, or that could not be read, has no value. */
export interface Row {
  row: number;
  values: Values;
  faults: Fault[];
}

type ReadableColumn = Column & ReturnType<typeof columnReader>;

function joinName({ values }: Row) {
  const [name, surname] = [values.name, values.surname] as (string | undefined)[];
  // A file may have the full name beside its two halves.
  if (name && surname && !` ${name} `.replace(',', ' ').includes(` ${surname} `))
    values.name = `${name} ${surname}`;
  delete values.surname;
}

function joinInterval({ row, values, faults }: Row) {
  const written = [values.interval_count, values.interval_unit].filter(Boolean).join(' ');
  const field = values.interval_count ? 'interval_count' : 'interval_unit';
  const interval = readInterval(written);
  if (!interval)
    faults.push({ row, field, code: 'unreadable_interval', details: { value: excerpt(written) } });
  values.interval_count = interval?.interval_count;
  values.interval_unit = interval?.interval_unit;
}

export function readRow({ row, cells }: Line, columns: ReadableColumn[], headerWidth: number): Row {
  const read: Row = { row, values: {}, faults: [] };
  // Its cells may all have moved along, so none of them can be trusted.
  if (cells.findLastIndex(isFilled) >= headerWidth)
    return { ...read, faults: [{ row, code: 'extra_cells' }] };

  for (const column of columns) {
    const { field, type, need } = column;
    const cell = cells[column.index];
    if (cell !== undefined && textOf(cell) !== '') {
      const value = column.read(cell);
      if (typeof value === 'object') read.faults.push({ row, field, ...value });
      else read.values[field] = value;
    } else if (isNeeded(column) && type !== 'interval') read.faults.push({ row, field, code: 'required' });
    else if (need === 'erasable' && cell !== undefined)
      read.values[field] = type === 'text' || type === 'code' ? '' : null;
  }
  if (read.values.surname) joinName(read);
  if (read.values.interval_count ?? read.values.interval_unit) joinInterval(read);
  return read;
}
