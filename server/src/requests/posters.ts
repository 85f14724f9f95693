import { randomBytes } from 'node:crypto';
import { emit, type MemberContext } from '../platform/context';
import { getSite } from '../sites/readSites';

type OneSite = { id: string };

const CODE_BYTES = 16;

export async function getPoster(ctx: MemberContext, { id }: OneSite) {
  const { org_id } = await getSite(ctx, { id });
  const poster = await ctx.db
    .selectFrom('request_posters')
    .select('code')
    .where((eb) => eb.and({ org_id, site_id: id }))
    .executeTakeFirst();
  return { site_id: id, url: poster ? `${ctx.settings.PUBLIC_URL}/p/${poster.code}` : null };
}

async function announceSwitch(ctx: MemberContext, site: OneSite & { name: string }, on: boolean) {
  const record = { type: 'site', id: site.id, orgId: ctx.caller.orgId } as const;
  await emit(ctx, 'record.changed', { ...record, siteId: site.id });
  await emit(ctx, 'record.audited', {
    ...record,
    actorId: ctx.caller.id,
    label: site.name,
    before: { request_poster: !on },
    after: { request_poster: on },
  });
}

export async function issuePoster(ctx: MemberContext, { id }: OneSite) {
  const site = await getSite(ctx, { id });
  const code = randomBytes(CODE_BYTES).toString('hex');
  const issued = await ctx.db
    .insertInto('request_posters')
    .values({ org_id: site.org_id, site_id: id, code, created_at: ctx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('code')
    .executeTakeFirst();
  if (issued) await announceSwitch(ctx, site, true);
  return id;
}

export async function revokePoster(ctx: MemberContext, { id }: OneSite) {
  const site = await getSite(ctx, { id });
  const revoked = await ctx.db
    .deleteFrom('request_posters')
    .where((eb) => eb.and({ org_id: site.org_id, site_id: id }))
    .returning('code')
    .executeTakeFirst();
  if (revoked) await announceSwitch(ctx, site, false);
  return id;
}
