import { stringify } from 'csv-stringify/sync';
import { Readable } from 'node:stream';
import { Download } from '../http/download';
import { withFormulaGuard } from './formulaGuard';

/** Rows written out at a time. */
const CSV_BATCH_ROWS = 1000;

/** A `number` column may hold decimal text, which is written as it is. */
export type CsvColumn<Row> = { header: string } & (
  | { text: (row: Row) => string | null | undefined }
  | { number: (row: Row) => number | string | null | undefined }
);

const asText = (value: string | null | undefined) => value && withFormulaGuard(value);

const lines = (records: unknown[][], bom = false) =>
  stringify(records, { bom, record_delimiter: 'windows', quoted_match: /[\r\n]/ });

async function* chunksOf<Row>(columns: readonly CsvColumn<Row>[], rows: Iterable<Row> | AsyncIterable<Row>) {
  const cells = columns.map((column) =>
    'text' in column ? (row: Row) => asText(column.text(row)) : column.number,
  );
  // The heading waits for the first rows, so that a query that fails still gets an error for its reply.
  let heading = lines([columns.map(({ header }) => asText(header))], true);
  let batch: unknown[][] = [];
  for await (const row of rows) {
    batch.push(cells.map((cell) => cell(row)));
    if (batch.length < CSV_BATCH_ROWS) continue;
    yield heading + lines(batch);
    [heading, batch] = ['', []];
  }
  yield heading + lines(batch);
}

/** A CSV file that spreadsheets open as UTF-8, written as fast as it is read. `fileName` is ours, never a user's. */
export const csvDownload = <Row>(
  fileName: string,
  columns: readonly CsvColumn<Row>[],
  rows: Iterable<Row> | AsyncIterable<Row>,
) =>
  new Download(Readable.from(chunksOf(columns, rows), { objectMode: false }), {
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': `attachment; filename="${fileName}"`,
  });
