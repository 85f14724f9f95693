import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { DAY_MS, plusMs } from '@keyround/core/values/time';
import { sql, type Expression, type Selectable } from 'kysely';
import { lockOrganization } from '../organizations/readOrganization';
import type { AccountContext, Context, RequestContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import type { Invites } from '../platform/database/schema.generated';
import { holdsLiveToken } from '../platform/secrets';
import { joinSites } from '../sites/memberships';
import { accountFor } from '../users/accountFor';
import { announceUser } from '../users/events';
import { lockUser } from '../users/userRecord';
import { announceInvite } from './events';

/** How long an expired invite stays in the list, to be sent again. */
const KEPT_AFTER_EXPIRY_MS = 30 * DAY_MS;

async function takeInvite(ctx: Context, which: Expression<boolean>) {
  const invite = await ctx.db.deleteFrom('invites').where(which).returningAll().executeTakeFirst();
  if (invite) await announceInvite(ctx, invite);
  return invite;
}

async function takeOwnInvite(ctx: AccountContext, id: string) {
  const invite = await takeInvite(
    ctx,
    sql`id = ${id} and email = ${ctx.caller.email} and expires_at > ${ctx.now}`,
  );
  if (!invite) throw notFound();
  return invite;
}

async function join(ctx: Context, id: string, invite: Selectable<Invites>) {
  const { org_id, role, site_ids, invited_by, staff_number, labour_rate } = invite;
  const ownOrInvited = (column: 'name' | 'phone') =>
    sql<string>`coalesce(nullif(${sql.ref(column)}, ''), ${invite[column]})`;
  await lockOrganization(ctx, org_id);
  await ctx.db
    .updateTable('users')
    .set({
      org_id,
      role,
      staff_number,
      labour_rate,
      name: ownOrInvited('name'),
      phone: ownOrInvited('phone'),
    })
    .where('id', '=', id)
    .where('org_id', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Problem('already_in_organization'));
  await joinSites(ctx, { id, orgId: org_id }, site_ids);
  await announceUser(ctx, invited_by, null, await lockUser(ctx, org_id, id));
}

/** Uses up the invite that holds this token, if any, and gives the account that has now joined. */
export async function redeemInvite(ctx: RequestContext, token: string) {
  const invite = await takeInvite(ctx, holdsLiveToken(ctx, token));
  if (!invite) return undefined;
  const account = await accountFor(ctx, invite.email);
  await join(ctx, account.id, invite);
  return account;
}

export async function acceptInvite(ctx: AccountContext, { id }: Received<'acceptInvite'>) {
  await join(ctx, ctx.caller.id, await takeOwnInvite(ctx, id));
  return {};
}

export async function declineInvite(ctx: AccountContext, { id }: Received<'declineInvite'>) {
  await takeOwnInvite(ctx, id);
  return {};
}

export async function declineMailedInvite(ctx: Context, { token }: Received<'declineMailedInvite'>) {
  if (!(await takeInvite(ctx, holdsLiveToken(ctx, token)))) throw new Problem('link_not_valid');
  return {};
}

export const dropUnansweredInvites = ({ db, now }: Context) =>
  db.deleteFrom('invites').where('expires_at', '<', plusMs(now, -KEPT_AFTER_EXPIRY_MS)).execute();
