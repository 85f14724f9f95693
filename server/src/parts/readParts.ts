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

export function listParts(ctx: MemberContext, input: Received<'listParts'>) {
  const { q, archived, low_stock, sort, direction } = input;
  let parts = visibleParts(ctx).selectAll().where(matching({ archived }));
  if (low_stock !== undefined) parts = parts.where('low_stock', '=', sql.lit(low_stock));
  if (q) parts = parts.where(holdsText('search', q));
  return readPage(parts, input, { by: [sort === 'name' ? 'sort_name' : sort, 'id'], direction });
}

export const countParts = (ctx: MemberContext) =>
  visibleParts(ctx)
    .select([
      sql<number>`count(*)`.as('total'),
      sql<number>`count(*) filter (where low_stock)`.as('low_stock'),
    ])
    .where('archived', '=', false)
    .executeTakeFirstOrThrow();

export const getMyParts = async (ctx: MemberContext) => ({
  parts: await visibleParts(ctx)
    .select(['id', 'name', 'sku', 'unit', 'qty', 'min_qty', 'unit_cost', 'low_stock', 'archived'])
    .where('archived', '=', false)
    .orderBy('sort_name')
    .orderBy('id')
    .execute(),
});
