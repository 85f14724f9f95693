import iconv from 'iconv-lite';
import writeXlsxFile from 'write-excel-file/node';

/** Rows of text as a spreadsheet would save them. */
export function csvBytes(
  rows,
  { delimiter = ',', lineEnd = '\n', encoding = 'utf8', addBOM = false, quoteAll = false } = {},
) {
  const cell = (text) =>
    quoteAll || text.includes(delimiter) || /["\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
  return iconv.encode(rows.map((cells) => cells.map(cell).join(delimiter) + lineEnd).join(''), encoding, {
    addBOM,
  });
}

/** Takes each sheet's rows by its name. Dates and numbers become cells of those types. */
export const workbookBytes = (sheets) =>
  writeXlsxFile(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      data: rows.map((cells) =>
        cells.map((value) => (value instanceof Date ? { value, format: 'dd/mm/yyyy' } : value)),
      ),
    })),
  ).toBuffer();

export const fileOf = (content) => ({ file: new Blob([content]) });

export const importFile = (admin, kind, content, options = {}) =>
  admin.call('importList', { kind, ...options }, fileOf(content));

/** Each error as `row column code`. */
export const faultsIn = ({ errors }) => errors.map(({ row, column, code }) => `${row} ${column} ${code}`);
