import type { Received } from '@keyround/core/api/contract';
import { KEPT_DAYS_BACK } from '@keyround/core/attendance/ledger';
import { DAY_MS, isBefore, plusMs, type Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { compiledPerRole, type Blanks } from '../platform/database/compiledOnce';
import { found, holdsText, isAnyOf, notFound } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { atTheEarliest } from '../platform/deviceClock';
import { atOwnSites, reachesSite, type Viewing } from '../platform/scope';

export const visibleSites = ({ db, caller }: Viewing) =>
  db
    .selectFrom('sites')
    .selectAll()
    .where(atOwnSites(caller, 'sites', 'id'));

const readSite = compiledPerRole((ctx, { id }: Blanks<{ id: string }>) =>
  visibleSites(ctx).where('id', '=', id),
);

/** Also how other features check a `site_id` that they were handed. */
export const getSite = (ctx: MemberContext, { id }: { id: string }) => readSite(ctx, { id }).then(found);

/** Refuses a list that holds any site beyond the caller's. */
export async function checkSites(ctx: MemberContext, ids: string[]) {
  const found = await visibleSites(ctx).clearSelect().select('id').where(isAnyOf('id', ids)).execute();
  if (found.length < ids.length) throw notFound();
}

const pastSites = ({ db, caller }: Pick<MemberContext, 'db' | 'caller'>) =>
  db
    .selectFrom('site_members as member')
    .innerJoin('sites', (join) =>
      join.onRef('sites.org_id', '=', 'member.org_id').onRef('sites.id', '=', 'member.site_id'),
    )
    .selectAll('sites')
    .select('left_at')
    .where('member.user_id', '=', caller.id)
    .where('left_at', 'is not', null);

/** One of the caller's sites, or one that they were moved off at `left_at`. */
export async function getPresentOrPastSite(ctx: MemberContext, id: string) {
  if (reachesSite(ctx.caller, id)) return { left_at: null, ...(await getSite(ctx, { id })) };
  return pastSites(ctx).where('member.site_id', '=', id).executeTakeFirstOrThrow(notFound);
}

export function checkBelongedAt({ left_at }: { left_at: Instant | null }, at: Instant) {
  if (left_at && !isBefore(at, left_at)) throw notFound();
}

/** The site of a record made at `at`, which counts even if the caller has been moved off it since. */
export async function getSiteAsOf(ctx: MemberContext, id: string, at: Instant) {
  const site = await getPresentOrPastSite(ctx, id);
  checkBelongedAt(site, atTheEarliest(ctx, at));
  return site;
}

const sortKeys = { name: [], timezone: ['timezone'], radius_m: ['radius_m'] } as const;

export function listSites(ctx: MemberContext, input: Received<'listSites'>) {
  let sites = visibleSites(ctx).where('archived', '=', input.archived);
  if (input.q) sites = sites.where(holdsText('sort_name', input.q));
  return readPage(sites, input, {
    by: [...sortKeys[input.sort], 'sort_name', 'id'],
    direction: input.direction,
  });
}

/** A stay that the device keeps needs its site's fence and zone, to be checked out of or corrected. */
const leftWithKeptStays = ({ db, caller, now }: MemberContext) =>
  pastSites({ db, caller }).where(sql<boolean>`exists(
    select from stays where user_id = member.user_id and site_id = member.site_id
      and (open or coalesce(out_at, in_at) >= ${plusMs(now, -KEPT_DAYS_BACK * DAY_MS)})
  )`);

export async function getMySites(ctx: MemberContext) {
  const present = await visibleSites(ctx).orderBy('sort_name').orderBy('id').execute();
  const left = ctx.caller.role === 'admin' ? [] : await leftWithKeptStays(ctx).orderBy('sites.id').execute();
  return { sites: [...present, ...left] };
}
