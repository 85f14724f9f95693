import { OTHER_CATEGORY } from '@keyround/core/requests/categories';
import type { SimilarRequest } from '@keyround/core/requests/records';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { instantAsText, lookUp } from '../platform/database/lookUp';
import type { RequestRow } from './visibleRequests';

const COMPARED_WITH_NEWEST = 100;
const MOST_SIMILAR = 3;
const OPENING_CHARS = 120;
/** The share of trigrams that two requests have in common, after the head start that one category gives. */
const ALIKE_FROM = 0.35;
const SAME_CATEGORY_HEAD_START = 0.12;

/** Pairs a request with the open ones at its site that are about the same asset, or say much the same. */
export async function pairWithSimilar({ db }: Context, request: RequestRow) {
  const { org_id, id, site_id, asset_id, category, gist } = request;
  const headStart = category === OTHER_CATEGORY ? 0 : SAME_CATEGORY_HEAD_START;
  await sql`
    with scored as materialized (
      select id, created_at, case when asset_id = ${asset_id} then 1
        else similarity(gist, ${gist}) + case when category = ${category} then ${headStart}::real else 0 end
      end as score
      from (
        select id, created_at, asset_id, gist, category from service_requests
        where org_id = ${org_id} and site_id = ${site_id} and status in ('submitted', 'accepted') and id <> ${id}
        order by created_at desc limit ${sql.lit(COMPARED_WITH_NEWEST)}
      ) newest
    ), alike as (
      select id from scored where score >= ${sql.lit(ALIKE_FROM)}
      order by score desc, created_at limit ${sql.lit(MOST_SIMILAR)}
    )
    insert into similar_requests (org_id, request_id, other_id)
    select ${org_id}::uuid, one, other
    from alike, lateral (values (${id}::uuid, alike.id), (alike.id, ${id}::uuid)) pair (one, other)
    on conflict do nothing`.execute(db);
}

export async function unpair({ db }: Context, { org_id, id }: RequestRow) {
  await sql`
    with parted as (delete from similar_requests where org_id = ${org_id} and request_id = ${id} returning other_id)
    delete from similar_requests
    where org_id = ${org_id} and request_id in (select other_id from parted) and other_id = ${id}`.execute(
    db,
  );
}

/** Those of the `request` in the enclosing query that are still open. One with an order to share comes first. */
export const similarToRequest = sql<SimilarRequest[]>`case when request.status = 'submitted' then (
  select coalesce(json_agg(alike), '[]') from (
    select other.id, other.location, left(other.description, ${sql.lit(OPENING_CHARS)}) as description,
      ${instantAsText('other.created_at')} as created_at, other.work_order_id,
      ${lookUp('work_orders', 'number', 'other.work_order_id')} as work_order_number
    from similar_requests pair
    join service_requests other on other.org_id = pair.org_id and other.id = pair.other_id
    where pair.org_id = request.org_id and pair.request_id = request.id and other.status in ('submitted', 'accepted')
    order by other.status desc, other.created_at limit ${sql.lit(MOST_SIMILAR)}
  ) alike
) else '[]' end`;
