import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { csvDownload } from './csvDownload';

const columns = [
  { header: 'Name', text: (row) => row[0] },
  { header: 'Amount', number: (row) => row[1] },
];
const bytesOf = (rows) => buffer(csvDownload('test.csv', columns, rows).content);
const bodyOf = async (rows) => (await bytesOf(rows)).toString().replace('\uFEFFName,Amount\r\n', '');

test('a file with no rows still has its byte-order mark and heading', async () => {
  expect(await bytesOf([])).toEqual(Buffer.from('\uFEFFName,Amount\r\n'));
});

test('text that reads as a formula gains an apostrophe, and numbers never do', async () => {
  const rows = [
    ['=1+1', -5],
    ['+34 600', '-0.25'],
    ['@sum', 0],
    ['-x', null],
    ['  =A1', 1],
    ['\t=A1', 1],
    ['a=b', 1],
  ];
  expect(await bodyOf(rows)).toBe(
    "'=1+1,-5\r\n'+34 600,-0.25\r\n'@sum,0\r\n'-x,\r\n'  =A1,1\r\n'\t=A1,1\r\na=b,1\r\n",
  );
});

test('quotes, commas, line breaks and other scripts come through unchanged', async () => {
  const rows = [
    ['Said "no", twice', 1],
    ['one\ntwo', 2],
    ['one\rtwo', 3],
    ['Жанна <b>', 4],
  ];
  expect(await bodyOf(rows)).toBe(
    '"Said ""no"", twice",1\r\n"one\ntwo",2\r\n"one\rtwo",3\r\nЖанна <b>,4\r\n',
  );
});

test('rows are taken only as the file is read, and a reader who leaves releases their source', async () => {
  let taken = 0;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  function* endless() {
    try {
      for (;;) yield ['row', ++taken];
    } finally {
      release();
    }
  }
  for await (const chunk of csvDownload('test.csv', columns, endless()).content) {
    expect(chunk.toString()).toContain('row,1\r\nrow,2\r\n');
    break;
  }
  await released;
  expect(taken).toBeLessThan(30_000);
});

test('a long file has one heading and every row', async () => {
  const rows = Array.from({ length: 2500 }, (_, n) => ['row', n]);
  expect(await bodyOf(rows)).toBe(rows.map((row) => `${row.join()}\r\n`).join(''));
});
