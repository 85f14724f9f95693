import { Problem } from '@keyround/core/problems/problem';
import { inGroupsOf } from '@keyround/core/values/inGroupsOf';
import { readFile, type FileToRead, type Reading } from './readFile';

// The entry point of the process that reads spreadsheets. `readerProcess.ts` is the server's side of it.

/** Rows come a few at a time, so that the server never spends long on one message. */
export type ReaderMessage =
  | Pick<Reading, 'rows'>
  | { finished: Omit<Reading, 'rows'> }
  | { refused: Pick<Problem, 'code' | 'details'> };

const ROWS_PER_MESSAGE = 500;

const send = (message: ReaderMessage) => new Promise((resolve) => process.send?.(message, resolve));

async function answer(file: FileToRead) {
  try {
    const { rows, ...finished } = await readFile(file);
    for (const group of inGroupsOf(ROWS_PER_MESSAGE, rows)) await send({ rows: group });
    await send({ finished });
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    await send({ refused: { code: error.code, details: error.details } });
  }
}

process.on('message', (file: FileToRead) => void answer(file));
