import { contract } from '@keyround/core/api/contract';
import { sql, type NotNull } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { announceInvite } from '../../invites/events';
import { sendInvites } from '../../invites/sendInvites';
import { spendInvites } from '../../organizations/inviteAllowance';
import { everyRow } from '../../platform/database/batches';
import { updateRows } from '../../platform/database/manyRows';
import { inOrganization } from '../../platform/scope';
import { worthAnnouncing } from '../../platform/worthAnnouncing';
import { siteIdsOfUser } from '../../sites/memberships';
import { editUser } from '../../users/editUser';
import { visibleUsers } from '../../users/visibleUsers';
import { asKey, editsOf, type List } from './list';

const details = contract.editUser.input.pick({
  name: true,
  phone: true,
  staff_number: true,
  labour_rate: true,
});
const newPerson = contract.createInvite.input.safeExtend(details.shape);
type Fields = z.output<typeof newPerson>;

/** A member, or someone whose invite waits for an answer. */
type Person = Fields & { org_id: string; id: string; joined: boolean; active: boolean };

const columns = ['org_id', 'id', 'email', 'name', 'role', 'phone', 'staff_number', 'labour_rate'] as const;

export const people: List<Person, Fields> = {
  schemas: { create: newPerson, edit: contract.editUser.input },

  async *records(ctx) {
    const members = visibleUsers(ctx)
      .select([...columns, 'active', siteIdsOfUser.as('site_ids')])
      .$narrowType<{ org_id: NotNull; role: NotNull }>()
      .where('deleted', '=', false);
    for await (const member of everyRow(members, { by: ['sort_name', 'id'] }))
      yield { ...member, joined: true };
    const invites = ctx.db
      .selectFrom('invites')
      .select([...columns, 'site_ids'])
      .where(inOrganization(ctx.caller, 'invites'));
    for await (const invite of everyRow(invites, { by: ['email'] }))
      yield { ...invite, joined: false, active: true };
  },
  isExported: ({ active }) => active,
  keyOf: ({ email }) => asKey(email),
  defaults: ({ site_id, role }) => ({ role, site_ids: site_id ? [site_id] : [] }),

  checker:
    ({ caller }) =>
    ({ role }, before) =>
      role && before?.id === caller.id ? [{ field: 'role', code: 'own_role' }] : [],

  async checkAllowance(ctx, count) {
    await sql`savepoint allowance`.execute(ctx.db);
    await spendInvites(ctx, count);
    await sql`rollback to savepoint allowance`.execute(ctx.db);
  },

  create: (ctx, records) =>
    sendInvites(
      ctx,
      records.map((fields) => ({ ...fields, id: randomUUID() })),
    ),

  /** An invite is changed where it lies: its link keeps working, and nobody is mailed twice. */
  async update(ctx, updates) {
    const invites = updates.filter(({ before }) => !before.joined);
    await updateRows(ctx, 'invites', editsOf(invites));
    for (const invite of worthAnnouncing(invites.map(({ before }) => before)))
      await announceInvite(ctx, invite);
    for (const edit of editsOf(updates.filter(({ before }) => before.joined))) await editUser(ctx, edit);
  },
};
