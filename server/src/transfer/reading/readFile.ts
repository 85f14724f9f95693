import { Problem } from '@keyround/core/problems/problem';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS, type Layout } from '@keyround/core/transfer/contract';
import { readableFieldsOf, type ListKind } from '@keyround/core/transfer/fields';
import { columnReader, textOf, type ReadingOptions } from './columns';
import { readCsv } from './csv';
import { findHeader, matchColumns } from './headings';
import { readRow, type Row } from './rows';
import { excerpt, isFilled, tooManyRows, type Fault, type Line, type Table } from './table';
import { isWorkbook, readWorkbook } from './workbook';

export interface FileToRead extends ReadingOptions {
  kind: ListKind;
  bytes: Buffer;
}

export interface Reading {
  layout: Layout;
  /** Those of a whole column, or of the file. Each row has its own. */
  faults: Fault[];
  rows: Row[];
}

const EXAMPLE_COUNT = 3;
const MAX_CHARACTERS = 50_000_000;

async function readTables({ kind, bytes }: FileToRead): Promise<{ tables: Table[]; fault?: Fault }> {
  if (isWorkbook(bytes)) return { tables: await readWorkbook(bytes) };
  const { lines, fault } = readCsv(bytes, (opening) => findHeader(kind, opening).fit);
  return { tables: [{ name: null, lines }], fault };
}

/** The sheet that was asked for, or else the one whose headings suit the list best. */
async function findTable(file: FileToRead) {
  const { tables, fault } = await readTables(file);
  const sheets = tables.flatMap(({ name, lines }) => {
    const { index, recognised } = findHeader(file.kind, lines);
    const header = lines[index];
    return header ? { name, recognised, header, lines: lines.slice(index + 1) } : [];
  });
  const most = Math.max(...sheets.map(({ recognised }) => recognised));
  const asked = sheets.filter(({ name }) => name === file.sheet);
  const likeliest = asked.length > 0 ? asked : sheets.filter(({ recognised }) => recognised === most);
  const [table = likeliest[0], rival] = likeliest.filter(({ lines }) => lines.length > 0);
  if (!table) throw new Problem(fault ? 'unreadable_file' : 'empty_file');
  if (table.lines.length > MAX_IMPORT_ROWS) throw tooManyRows();

  const names = sheets.flatMap(({ name }) => name ?? []);
  const faults = fault ? [fault] : [];
  if (rival || (table.name && file.sheet && file.sheet !== table.name)) {
    faults.push({ row: table.header.row, code: 'which_sheet', details: { sheets: names.join(', ') } });
  }
  return { ...table, sheets: names, faults };
}

function examplesByColumn(header: Line, lines: Line[]) {
  const width = [header, ...lines].reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(isFilled) + 1),
    0,
  );
  if (width > MAX_IMPORT_COLUMNS) throw new Problem('too_many_columns', { limit: MAX_IMPORT_COLUMNS });
  return header.cells.slice(0, width).map((_, index) => {
    const examples = new Set<string | number>();
    for (const { cells } of lines) {
      if (isFilled(cells[index]) && examples.add(cells[index] ?? '').size === EXAMPLE_COUNT) break;
    }
    return [...examples].map((cell) => excerpt(textOf(cell)));
  });
}

/** A, B, … Z, AA: what a spreadsheet calls a column that has no heading. */
const columnLetters = (index: number): string =>
  (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** A workbook stores a repeated text once, so a small one can stand for more than the server has room for. */
function checkLength(lines: Line[], columns: { index: number }[]) {
  let characters = 0;
  for (const { cells } of lines)
    for (const { index } of columns) characters += String(cells[index] ?? '').length;
  if (characters > MAX_CHARACTERS) throw new Problem('file_too_demanding');
}

/** From a file's bytes to the values of its rows. It knows nothing of what is stored. */
export async function readFile(file: FileToRead): Promise<Reading> {
  const { name, sheets, header, lines, faults } = await findTable(file);
  const examples = examplesByColumn(header, lines);
  const matched = file.columns
    ? { fields: file.columns, faults: [] }
    : matchColumns(
        file.kind,
        header,
        examples.map(({ length }) => length > 0),
      );
  const columns = examples.map((values, index) => ({
    header: excerpt(textOf(header.cells[index] ?? '')) || columnLetters(index),
    field: matched.fields[index] || null,
    examples: values,
  }));
  const readable = Object.entries(readableFieldsOf(file.kind)).flatMap(([field, declared]) => {
    const index = columns.findIndex((column) => column.field === field);
    const column = columns[index] && { ...declared, field, index, header: columns[index].header };
    return column ? { ...column, ...columnReader(column, lines, file) } : [];
  });
  checkLength(lines, readable);
  return {
    layout: {
      sheets,
      sheet: name,
      header_row: header.row,
      rows: lines.length,
      columns,
      questions: readable.flatMap(({ question }) => question ?? []),
    },
    faults: [...faults, ...matched.faults, ...readable.flatMap(({ fault }) => fault ?? [])],
    rows: lines.map((line) => readRow(line, readable, header.cells.length)),
  };
}
