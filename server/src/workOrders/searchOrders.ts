import { sql } from 'kysely';
import { hasTrigram, HOLDS_TYPED, HOLDS_TYPED_BY_INDEX, IS_COMMON, withTyped } from '../assets/assetText';
import type { MemberContext } from '../platform/context';
import { holdsText, isAnyOf } from '../platform/database/conditions';
import { inOrganization } from '../platform/scope';

const MANY_ASSETS = 200;

/**
 * The orders of a few matching assets are found by index. With many, walking the list fills a page sooner; and if they
 * are common, so soon that asking each order's asset beats finding them all first.
 */
async function hasMatchingAsset({ db, caller }: MemberContext, q: string) {
  const [typed, ours] = [withTyped(caller, q), sql`from assets where ${inOrganization(caller, 'assets')}`];
  const withMatching = sql`${typed}, matching as materialized (
    select id ${ours} and ${sql.raw(hasTrigram(q) ? HOLDS_TYPED_BY_INDEX : HOLDS_TYPED)}
  )`;
  const { rows } = await sql<{ ids: string[] }>`${withMatching}
    select array(table matching limit ${sql.lit(MANY_ASSETS)}) as ids where not ${sql.raw(IS_COMMON)}`.execute(
    db,
  );
  const ids = rows[0]?.ids;
  if (!ids) return sql`(${typed} select ${sql.raw(HOLDS_TYPED)} ${ours} and assets.id = asset_id)`;
  if (ids.length === MANY_ASSETS) return sql`asset_id in (${withMatching} table matching)`;
  return ids.length > 0 ? isAnyOf('asset_id', ids) : sql`false`;
}

export async function answersSearch(ctx: MemberContext, q: string) {
  const number = /^#?(\d{1,9})$/.exec(q)?.[1];
  const hasNumber = number ? sql`number = ${number}` : sql`false`;
  return sql<boolean>`(${hasNumber} or ${holdsText('sort_title', q)} or ${await hasMatchingAsset(ctx, q)})`;
}
