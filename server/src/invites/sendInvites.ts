import type { Received } from '@keyround/core/api/contract';
import { INVITE_DAYS } from '@keyround/core/invites/contract';
import { inviteInput } from '@keyround/core/invites/contract';
import { Problem } from '@keyround/core/problems/problem';
import { validate } from '@keyround/core/problems/validation';
import { DAY_MS, plusMs } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import { spendInvites } from '../organizations/inviteAllowance';
import { readOrganization } from '../organizations/readOrganization';
import type { Context, MemberContext } from '../platform/context';
import { isAnyOf, notFound } from '../platform/database/conditions';
import { newRecordId } from '../platform/http/handler';
import { queueMail } from '../platform/mail/queue';
import { inOrganization } from '../platform/scope';
import { randomToken, secretHash } from '../platform/secrets';
import { checkSites } from '../sites/readSites';
import { languageAt, linkWith } from '../users/letters';
import { visibleUsers } from '../users/visibleUsers';
import { announceInvite } from './events';
import { inviteLetter } from './inviteLetter';
import { getInvite } from './readInvites';

type Draft = Pick<Received<'createInvite'>, 'email' | 'role' | 'site_ids' | 'language'> &
  Pick<Received<'editUser'>, 'id' | 'name' | 'phone' | 'staff_number' | 'labour_rate'>;

/** Each takes the place of the organization's earlier invite to that address, whose link stops working. */
export async function sendInvites(ctx: MemberContext, drafts: Draft[]) {
  const { db, caller, settings, now } = ctx;
  await spendInvites(ctx, drafts.length);
  const organization = await readOrganization(ctx, { id: caller.orgId });
  const sender = caller.name ? `${caller.name} (${caller.email})` : caller.email;
  for (const { id, email, role, site_ids, language = ctx.language, ...details } of drafts) {
    const { name, phone, staff_number, labour_rate } = details;
    const token = randomToken();
    const invite = {
      org_id: caller.orgId,
      id,
      email,
      role,
      site_ids,
      language,
      name,
      phone,
      staff_number,
      labour_rate,
      token_hash: secretHash(settings, token),
      invited_by: caller.id,
      created_at: now,
      expires_at: plusMs(now, INVITE_DAYS * DAY_MS),
    };
    await db
      .insertInto('invites')
      .values(invite)
      .onConflict((conflict) => conflict.columns(['email', 'org_id']).doUpdateSet(invite))
      .execute();
    const letter = inviteLetter({
      to: email,
      language: await languageAt(ctx, email, language),
      sender,
      organization: organization.name,
      role,
      url: linkWith(settings, token),
    });
    await queueMail(ctx, letter);
    await announceInvite(ctx, invite);
  }
}

async function withoutMembers(ctx: MemberContext, emails: string[]) {
  const members = await visibleUsers(ctx).select('email').where(isAnyOf('email', emails)).execute();
  const joined = new Set(members.map(({ email }) => email));
  return emails.filter((email) => !joined.has(email));
}

async function checkInvite(ctx: MemberContext, { email, site_ids }: Pick<Draft, 'email' | 'site_ids'>) {
  await checkSites(ctx, site_ids);
  if ((await withoutMembers(ctx, [email])).length === 0) throw new Problem('already_member');
}

export async function createInvite(ctx: MemberContext, input: Received<'createInvite'>) {
  await checkInvite(ctx, input);
  const id = newRecordId(input);
  await sendInvites(ctx, [{ ...input, id }]);
  return id;
}

export async function createInvites(ctx: MemberContext, input: Received<'createInvites'>) {
  await checkSites(ctx, input.site_ids);
  const named = [...new Set(input.emails)];
  const emails = await withoutMembers(ctx, named);
  await sendInvites(
    ctx,
    emails.map((email) => ({ ...input, email, id: randomUUID() })),
  );
  return { invited: emails.length, already_members: named.length - emails.length };
}

/** The row moves to the new address, and so keeps the name, phone and rate that an import gave it. */
export async function correctInvite(ctx: MemberContext, { id, ...changes }: Received<'correctInvite'>) {
  const before = await getInvite(ctx, { id });
  const input = validate(inviteInput, { ...before, ...changes });
  if (input instanceof Problem) throw input;
  const { email } = input;
  await checkInvite(ctx, input);
  if (email !== before.email) {
    const ours = inOrganization(ctx.caller, 'invites');
    await ctx.db.deleteFrom('invites').where(ours).where('email', '=', email).execute();
    await ctx.db.updateTable('invites').set({ email }).where(ours).where('id', '=', id).execute();
  }
  await sendInvites(ctx, [{ ...before, ...input }]);
  return id;
}

export async function resendInvite(ctx: MemberContext, { id }: Received<'resendInvite'>) {
  await sendInvites(ctx, [await getInvite(ctx, { id })]);
  return id;
}

export async function revokeInvite(ctx: MemberContext, { id }: Received<'revokeInvite'>) {
  const invite = await ctx.db
    .deleteFrom('invites')
    .where(inOrganization(ctx.caller, 'invites'))
    .where('id', '=', id)
    .returning(['org_id', 'id'])
    .executeTakeFirstOrThrow(notFound);
  await announceInvite(ctx, invite);
  return {};
}

/** Their other invites stand, since a whole team may still be joining by them. */
export async function revokeAdminInvites(ctx: Context, { userId }: { userId: string }) {
  const revoked = await ctx.db
    .deleteFrom('invites')
    .where((eb) => eb.and({ invited_by: userId, role: 'admin' }))
    .returning(['org_id', 'id'])
    .execute();
  for (const invite of revoked) await announceInvite(ctx, invite);
}
