import { listKinds } from '@keyround/core/transfer/fields';
import type { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import { ZipFile } from 'yazl';
import type { MemberContext } from '../../platform/context';
import { inSnapshot } from '../../platform/csv/fromSnapshot';
import { openSpool } from '../../platform/csv/spool';
import { everyRow } from '../../platform/database/batches';
import { Download } from '../../platform/http/download';
import { inOrganization } from '../../platform/scope';
import { listFile } from '../exportList';
import { tableFiles } from './tables';

/** A large organization's snapshot lasts long, and the other downloads need one too. */
const oneAtATime = pLimit(1);

const readMe = (now: string, lostPhotos: string[]) =>
  [
    `Keyround: everything that your organization held on ${now}.`,
    '',
    'lists/   Assets, parts, people, checkpoints and plans, as Keyround imports them.',
    'tables/  Every record, one CSV file for each table. Records name each other by id. Instants are in UTC.',
    'photos/  Every photo and selfie, under the path that tables/photos.csv gives it.',
    '',
    'Text that a spreadsheet would run as a formula has an apostrophe added in front.',
    'Passwords, sign-in links and other tokens are left out.',
    ...lostPhotos.map((path) => `Missing from the server's file store: photos/${path}`),
    '',
  ].join('\r\n');

/** Records are read at one moment and at PostgreSQL's pace. Photos follow, only as fast as the archive is downloaded. */
async function fill(ctx: MemberContext, zip: ZipFile, output: Readable) {
  const unsent = new Set<Readable>();
  output.once('close', () => unsent.forEach((content) => content.destroy()));
  function add(path: string, content: Readable, compress = true) {
    if (output.destroyed) content.destroy();
    unsent.add(content.once('close', () => unsent.delete(content)));
    zip.addReadStream(content, path, { compress, mtime: new Date(ctx.now) });
  }
  async function addBySpool(path: string, { content }: Download) {
    const spool = await openSpool();
    add(
      path,
      spool.on('error', (error) => output.destroy(error)),
    );
    await pipeline(content as Readable, spool);
  }

  async function addRecords(snapshot: MemberContext) {
    for (const kind of listKinds) await addBySpool(`lists/${kind}.csv`, await listFile(snapshot, { kind }));
    for (const { name, open } of await tableFiles(snapshot)) await addBySpool(`tables/${name}`, open());
  }

  await oneAtATime(() => inSnapshot(ctx, addRecords));
  await Promise.all([...unsent].map((content) => finished(content)));

  const photos = ctx.db
    .selectFrom('photos')
    .select('path')
    .where(inOrganization(ctx.caller, 'photos'))
    .where('removed_at', 'is', null);
  const lost: string[] = [];
  for await (const { path } of everyRow(photos, { by: ['id'] })) {
    const content = await ctx.files.open(path);
    if (content) {
      add(`photos/${path}`, content, false);
      await finished(content);
    } else lost.push(path);
  }
  zip.addBuffer(Buffer.from(readMe(ctx.now, lost)), 'README.txt', { mtime: new Date(ctx.now) });
  zip.end();
}

export function exportOrganization(ctx: MemberContext) {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  // A failure breaks the download off, so that a part is never taken for the whole.
  const breakOff = (error: Error) => output.destroy(error);
  fill(ctx, zip.on('error', breakOff), output).catch(breakOff);
  return Promise.resolve(
    new Download(output, {
      'content-disposition': `attachment; filename="keyround-${ctx.now.slice(0, 10)}.zip"`,
    }),
  );
}
