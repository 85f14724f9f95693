import type { Received } from '@keyround/core/api/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { holdsText, matching, notFound } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { inOrganization } from '../platform/scope';

export const visibleParts = ({ db, caller }: MemberContext) =>
  db.selectFrom('parts').where(inOrganization(caller, 'parts'));
const onePart = (ctx: MemberContext, id: string) => visibleParts(ctx).selectAll().where('id', '=', id);

export const getPart = (ctx: MemberContext, { id }: { id: string }) =>
  onePart(ctx, id).executeTakeFirstOrThrow(notFound);

/** Holds the part until the transaction ends, so that simultaneous moves take turns. */
export const lockPart = (ctx: MemberContext, id: string) =>
  onePart(ctx, id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);

const sortKeys = {
  name: sql.ref('sort_name'),
  sku: sql.ref('sku'),
  qty: sql.ref('qty'),
  min_qty: sql.ref('min_qty'),
  unit_cost: sql.ref('unit_cost'),
  status: sql`(not low_stock)`,
};

export function listParts(ctx: MemberContext, input: Received<'listParts'>) {
  const { q, archived, low_stock, sort, direction } = input;
  let parts = visibleParts(ctx).selectAll().where(matching({ archived }));
  if (low_stock !== undefined) parts = parts.where('low_stock', '=', sql.lit(low_stock));
  if (q) parts = parts.where(holdsText('search', q));
  return readPage(parts, input, { by: [sortKeys[sort], 'id'], direction });
}

export const countParts = (ctx: MemberContext) =>
  visibleParts(ctx)
    .select([
      sql<number>`count(*)`.as('total'),
      sql<number>`count(*) filter (where low_stock)`.as('low_stock'),
    ])
    .where('archived', '=', false)
    .executeTakeFirstOrThrow();

/** More than a phone sends between two write-offs of its outbox. */
const OWN_MOVES_NAMED = 200;

export async function getMyParts(ctx: MemberContext) {
  const { db, caller } = ctx;
  const latestMoves = db
    .selectFrom('stock_moves')
    .select(['id', 'part_id'])
    .where(matching({ org_id: caller.orgId, user_id: caller.id }))
    .orderBy('position', 'desc')
    .limit(sql.lit(OWN_MOVES_NAMED));
  const movesByPart = db
    .selectFrom(latestMoves.as('move'))
    .select(['part_id', sql<string[]>`json_agg(id order by id)`.as('own_move_ids')])
    .groupBy('part_id');
  const parts = await visibleParts(ctx)
    .leftJoin(movesByPart.as('moved'), 'moved.part_id', 'parts.id')
    .select(['id', 'name', 'sku', 'unit', 'qty', 'min_qty', 'unit_cost', 'low_stock', 'archived'])
    .select('own_move_ids')
    .where('archived', '=', false)
    .orderBy('sort_name')
    .orderBy('id')
    .execute();
  return { parts: parts.map((part) => ({ ...part, own_move_ids: part.own_move_ids ?? undefined })) };
}
