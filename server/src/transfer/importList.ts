import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { ImportResult } from '@keyround/core/transfer/contract';
import { readableFieldsOf, type ListKind } from '@keyround/core/transfer/fields';
import { inGroupsOf } from '@keyround/core/values/inGroupsOf';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { emit, type MemberContext } from '../platform/context';
import { transact } from '../platform/database/transact';
import { receiptFor, runOnce } from '../platform/http/receipts';
import { getSite, visibleSites } from '../sites/readSites';
import { cellWriter } from './cellWriter';
import { directoriesOf } from './directories';
import type { Update } from './lists/list';
import { kindInPath, listOf } from './lists/lists';
import { planImport, type Step } from './planImport';
import { previewOf } from './preview';
import type { Reader } from './reading/readerProcess';
import type { Reading } from './reading/readFile';

type Input = Received<'importList'> & { kind: ListKind };
type Report = (done: number, total: number) => Promise<void>;

const BATCH_ROWS = 1000;
/** On one instance. Each holds a connection, so other requests always have the rest. */
const MAX_RUNNING = 2;
/** Each holds its file in memory. */
const MAX_WAITING = 16;

/** The site that was asked for, or else the organization's only one. */
async function defaultSiteId(ctx: MemberContext, { site_id }: Received<'importList'>) {
  if (site_id) return (await getSite(ctx, { id: site_id })).id;
  const [only, second] = await visibleSites(ctx).where('archived', '=', false).limit(2).execute();
  return second ? undefined : only?.id;
}

function checkColumns({ kind, columns = [] }: Input) {
  const [named, known] = [columns.filter(Boolean), Object.keys(readableFieldsOf(kind))];
  if (new Set(named).size === named.length && named.every((field) => known.includes(field))) return;
  throw new Problem(
    'invalid_input',
    {},
    { columns: new Problem('invalid_choice', { choices: known.join(', ') }) },
  );
}

async function save(ctx: MemberContext, kind: ListKind, created: Step[], updated: Update[], report: Report) {
  const list = listOf(kind);
  let done = 0;
  async function inBatches<Item>(items: Item[], saveBatch: (batch: Item[]) => Promise<void>) {
    for (const batch of inGroupsOf(BATCH_ROWS, items)) {
      await saveBatch(batch);
      await report((done += batch.length), created.length + updated.length);
    }
  }
  await inBatches(created, (batch) =>
    list.create(
      ctx,
      batch.map(({ changes }) => changes),
    ),
  );
  // Updates come last, because they lock records that others may be waiting for.
  await inBatches(updated, (batch) => list.update(ctx, batch));
}

async function apply(ctx: MemberContext, input: Input, reading: Reading, report: Report) {
  const { kind, dry_run } = input;
  const { language } = ctx;
  const list = listOf(kind);
  // Otherwise two imports of one file would each find its records new.
  if (!dry_run)
    await sql`select pg_advisory_xact_lock(hashtextextended(${`import ${ctx.caller.orgId} ${kind}`}, 0))`.execute(
      ctx.db,
    );
  const directories = await directoriesOf(ctx, kind);
  const defaults = list.defaults({ ...input, language });
  const { steps, faults } = await planImport(ctx, { kind, defaults, directories }, reading);
  const nothingDone = { created: 0, updated: 0, unchanged: 0, preview: [], ...faults.worded(language) };
  if (!faults.isEmpty()) return nothingDone;

  const created = steps.filter(({ before }) => !before);
  const updated = steps.filter((step): step is Step & Update => step.before !== undefined);
  if (created.length > 0) await list.checkAllowance?.(ctx, created.length);
  if (!dry_run) await save(ctx, kind, created, updated, report);
  const write = cellWriter(kind, directories, language);
  return {
    ...nothingDone,
    created: created.length,
    updated: updated.length,
    unchanged: reading.rows.length - steps.length,
    preview: dry_run ? [created, updated].flatMap((each) => previewOf(kind, each, write)) : [],
  };
}

/** The file is read before the transaction begins, so that no connection waits for it. */
async function readAndApply(ctx: MemberContext, input: Input, reader: Reader): Promise<ImportResult> {
  const { language, now, upload, caller } = ctx;
  const reading = await reader.read(ctx, {
    ...input,
    language,
    thisYear: parseInt(now),
    bytes: upload as Buffer,
  });
  // Raised outside the transaction, so that it is heard at once.
  const report: Report = (done, total) =>
    emit(ctx, 'people.told', { userIds: [caller.id], progress: { client_id: input.client_id, done, total } });
  const receipt = input.dry_run ? null : receiptFor(ctx, 'importList', input);
  const { result } = await transact(ctx, (tx) =>
    runOnce(tx, receipt, () => apply(tx, input, reading, report)),
  );
  return { ...(result as Awaited<ReturnType<typeof apply>>), layout: reading.layout };
}

export function listImporter(reader: Reader) {
  const inTurn = pLimit(MAX_RUNNING);
  return async (ctx: MemberContext, given: Received<'importList'>) => {
    const input = { ...given, kind: kindInPath(given), site_id: await defaultSiteId(ctx, given) };
    checkColumns(input);
    if (inTurn.pendingCount >= MAX_WAITING) throw new Problem('too_many_requests');
    return inTurn(readAndApply, ctx, input, reader);
  };
}
