import { Problem } from '@keyround/core/problems/problem';
import { MAX_UNPACKED_MB } from '@keyround/core/transfer/contract';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { cellsAsShown } from './shownCells';
import { isFilled, type Cell, type Table } from './table';

/** All that a spreadsheet keeps of a number. Further digits are the noise of binary fractions. */
const SIGNIFICANT_DIGITS = 15;

export const isWorkbook = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** No part is unpacked past the size that it declares, so adding those up is enough. */
function refuseIfTooLarge(bytes: Buffer) {
  let total = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      total += Math.max(size, originalSize);
      return false;
    },
  });
  if (total > MAX_UNPACKED_MB * 2 ** 20) throw new Problem('workbook_too_large', { limit: MAX_UNPACKED_MB });
}

function withCellsAsShown(bytes: Buffer) {
  const parts = unzipSync(bytes);
  const textOf = (path: string) => new TextDecoder().decode(parts[path]);
  const asShown = cellsAsShown(textOf('xl/styles.xml'));
  for (const path of Object.keys(parts)) {
    if (/^xl\/worksheets\/[^/]+\.xml$/.test(path)) parts[path] = Buffer.from(asShown(textOf(path)));
  }
  return zipSync(parts, { level: 0 }).buffer;
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'string' || typeof value === 'boolean') return String(value);
  if (typeof value !== 'number') return '';
  const kept = Number(value.toPrecision(SIGNIFICANT_DIGITS));
  // A longer number has lost its last digits, and is shown as the spreadsheet shows it.
  return Math.abs(kept) < 10 ** SIGNIFICANT_DIGITS ? kept : kept.toExponential(5).toUpperCase();
}

export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  try {
    refuseIfTooLarge(bytes);
    const sheets = await readXlsxFile(withCellsAsShown(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      lines: data
        .map((values, index) => ({ row: index + 1, cells: values.map(cellOf) }))
        .filter(({ cells }) => cells.some(isFilled)),
    }));
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('unreadable_file');
  }
}
