import type { Part, StockMove } from '@keyround/core/parts/contract';
import { difference } from '@keyround/core/values/decimals';
import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import { insertRows, updateRows } from '../platform/database/manyRows';
import { announceParts } from './events';
import { visibleParts } from './readParts';

export type PartFields = Omit<Part, 'id' | 'org_id' | 'low_stock'>;

const lockParts = (ctx: MemberContext, parts: { id: string }[]) =>
  visibleParts(ctx)
    .selectAll()
    .where(
      isAnyOf(
        'id',
        parts.map(({ id }) => id),
      ),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

/** Records the moves that explain the parts' new quantities, and announces the changes. */
async function account(
  ctx: MemberContext,
  kind: StockMove['kind'],
  before: Part[],
  after: Part[],
  reason: string,
) {
  const changes = after.map((part, index) => ({ before: before[index] ?? null, after: part }));
  const moves = changes.map((change) => ({
    org_id: ctx.caller.orgId,
    id: randomUUID(),
    part_id: change.after.id,
    kind,
    delta: difference(change.after.qty, change.before?.qty ?? '0'),
    qty_after: change.after.qty,
    reason,
    user_id: ctx.caller.id,
    at: ctx.now,
  }));
  await insertRows(
    ctx,
    'stock_moves',
    moves.filter(({ delta }) => kind === 'opening' || delta !== '0'),
  );
  await announceParts(ctx, changes);
}

export async function createManyParts(ctx: MemberContext, fields: PartFields[], reason: string) {
  const parts = fields.map((part) => ({ ...part, org_id: ctx.caller.orgId, id: randomUUID() }));
  await insertRows(ctx, 'parts', parts);
  await account(ctx, 'opening', [], await lockParts(ctx, parts), reason);
}

export async function editManyParts(
  ctx: MemberContext,
  edits: (Partial<PartFields> & { id: string })[],
  reason: string,
) {
  const before = await lockParts(ctx, edits);
  await updateRows(ctx, 'parts', edits);
  await account(ctx, 'adjustment', before, await lockParts(ctx, edits), reason);
}
