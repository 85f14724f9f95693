import { dateOrders, decimalMarks, type ImportOptions, type Layout } from '@keyround/core/transfer/contract';
import type { Field } from '@keyround/core/transfer/fields';
import type { Language } from '@keyround/core/values/language';
import { withoutFormulaGuard } from '../../platform/csv/formulaGuard';
import { readDate } from './dates';
import { decideNotation, type ReadAs } from './notation';
import { readCoordinate, readDecimal } from './numbers';
import { excerpt, tidy, type Cell, type Fault, type Line } from './table';
import { choiceReader, choicesOf, isChoice } from './words';

export interface ReadingOptions extends ImportOptions {
  language: Language;
  thisYear: number;
}

export interface Column extends Field {
  field: string;
  header: string;
  index: number;
}

type Refusal = Pick<Fault, 'code' | 'details'>;

interface ColumnReader {
  /** Takes a cell that is not empty. */
  read: (cell: Cell) => string | number | boolean | Refusal;
  question?: Layout['questions'][number];
  fault?: Fault;
}

/** `="00417"` is how some programs keep Excel from dropping the zeros. */
export const textOf = (cell: Cell) => tidy(withoutFormulaGuard(String(cell).replace(/^="([^"]*)"$/, '$1')));

const refusal = (code: Fault['code'], cell: Cell, details?: Fault['details']): Refusal => ({
  code,
  details: { value: excerpt(cell), ...details },
});

const twoWayTypes = {
  date: { notations: dateOrders, unreadable: 'unreadable_date', undecided: 'which_date_order' },
  decimal: { notations: decimalMarks, unreadable: 'unreadable_number', undecided: 'which_decimal_mark' },
} as const;

/** Dates and decimals, whose notation is decided once for the whole column. */
function twoWayReader(
  type: 'date' | 'decimal',
  { field, header, index }: Column,
  lines: Line[],
  options: ReadingOptions,
): ColumnReader {
  const { notations, unreadable, undecided } = twoWayTypes[type];
  const readAs: ReadAs =
    type === 'date' ? (text, order) => readDate(text, order, options.thisYear) : readDecimal;
  const shortTextOf = (cell: Cell) => excerpt(textOf(cell));
  const written = lines.flatMap(({ row, cells: { [index]: cell } }) =>
    cell && typeof cell === 'string' ? { row, text: shortTextOf(cell) } : [],
  );
  const { proof, doubt, ...decided } = decideNotation(written, notations, readAs);
  const answer = doubt && notations.find((each) => options[each]?.includes(field));
  const notation = answer ?? decided.notation;

  function read(cell: Cell) {
    const text = shortTextOf(cell);
    const value = readAs(text, typeof cell === 'number' ? notations[0] : notation);
    if (value !== undefined) return value;
    return proof && notations.some((each) => readAs(text, each))
      ? refusal('mixed_notation', cell, { other: proof.text, row: proof.row })
      : refusal(unreadable, cell);
  }

  if (!doubt) return { read };
  const readings = notations.map((each) => ({ notation: each, value: readAs(doubt.text, each) ?? '' }));
  return {
    read,
    question: { field, header, example: doubt.text, readings },
    fault: answer ? undefined : { row: doubt.row, field, ...refusal(undecided, doubt.text, { field }) },
  };
}

export function columnReader(column: Column, lines: Line[], options: ReadingOptions): ColumnReader {
  const { type } = column;
  if (type === 'date' || type === 'decimal') return twoWayReader(type, column, lines, options);
  if (type === 'coordinate')
    return { read: (cell) => readCoordinate(textOf(cell)) ?? refusal('unreadable_coordinate', cell) };
  if (!isChoice(type)) return { read: textOf };
  const [valueOf, choices] = [choiceReader(type), choicesOf(type, options.language)];
  return { read: (cell) => valueOf(excerpt(cell)) ?? refusal('unknown_word', cell, { choices }) };
}
