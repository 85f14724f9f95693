import type { Received } from '@keyround/core/api/contract';
import { sql } from 'kysely';
import { mayCreateOrganization } from '../organizations/createOrganization';
import type { AccountContext, Context, MemberContext } from '../platform/context';
import { holdsText, notFound } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { inOrganization } from '../platform/scope';

const selectInvites = ({ db }: Context) =>
  db
    .selectFrom('invites')
    .innerJoin('users as sender', 'sender.id', 'invites.invited_by')
    .select(['invites.id', 'invites.email', 'invites.role'])
    .select(sql<string>`coalesce(nullif(sender.name, ''), sender.email)`.as('sender_name'));

const sentInvites = (ctx: MemberContext) =>
  selectInvites(ctx)
    .select([
      'site_ids',
      'invites.language',
      'expires_at',
      sql<boolean>`expires_at <= ${ctx.now}`.as('expired'),
    ])
    .where(inOrganization(ctx.caller, 'invites'));

export const getInvite = (ctx: MemberContext, { id }: { id: string }) =>
  sentInvites(ctx).where('invites.id', '=', id).executeTakeFirstOrThrow(notFound);

export function listInvites(ctx: MemberContext, input: Received<'listInvites'>) {
  let invites = sentInvites(ctx);
  if (input.q) invites = invites.where(holdsText('invites.email', input.q));
  return readPage(invites, input, { by: ['invites.email'] });
}

/** Invites as those invited see them. */
export const offers = (ctx: Context) =>
  selectInvites(ctx)
    .innerJoin('organizations', 'organizations.id', 'invites.org_id')
    .select('organizations.name as organization_name')
    .where('expires_at', '>', ctx.now);

export const getMyOffers = async (ctx: AccountContext) => ({
  invites: await offers(ctx)
    .where('invites.email', '=', ctx.caller.email)
    .orderBy('expires_at', 'desc')
    .execute(),
  may_create_organization: !ctx.caller.orgId && (await mayCreateOrganization(ctx)),
});
