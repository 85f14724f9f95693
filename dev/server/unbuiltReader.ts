import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

const { resolve } = createRequire(import.meta.url);

/** The spreadsheet reader from its source, for a server that has not been built. */
export const sheetReader = [
  '--import',
  pathToFileURL(resolve('tsx')).href,
  resolve('@keyround/server/transfer/reading/sheetReader'),
];
