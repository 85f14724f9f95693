import type { ImportResult } from '@keyround/core/transfer/contract';
import type { Actor } from '@keyround/dev/server/actor';
import iconv from 'iconv-lite';
import writeXlsxFile from 'write-excel-file/node';

/** Rows of text as a spreadsheet would save them. */
export function csvBytes(
  rows: string[][],
  { delimiter = ',', lineEnd = '\n', encoding = 'utf8', addBOM = false, quoteAll = false } = {},
) {
  const cell = (text: string) =>
    quoteAll || text.includes(delimiter) || /["\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
  return iconv.encode(rows.map((cells) => cells.map(cell).join(delimiter) + lineEnd).join(''), encoding, {
    addBOM,
  });
}

/** Takes each sheet's rows by its name. Dates and numbers become cells of those types. */
export const workbookBytes = (sheets: Record<string, (string | number | boolean | Date)[][]>) =>
  writeXlsxFile(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      data: rows.map((cells) =>
        cells.map((value) => (value instanceof Date ? { value, format: 'dd/mm/yyyy' } : value)),
      ),
    })),
  ).toBuffer();

export const fileOf = (content: string | Buffer) => ({ file: new Blob([Buffer.from(content)]) });

export const importFile = (admin: Actor, kind: string, content: string | Buffer, options = {}) =>
  admin.call('importList', { kind, ...options }, fileOf(content));

/** Each error as `row column code`. */
export const faultsIn = ({ errors }: ImportResult) =>
  errors.map(({ row, column, code }) => `${row} ${column} ${code}`);
