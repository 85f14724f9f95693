import { roles } from '@keyround/core/access/roles';
import type { Received } from '@keyround/core/api/contract';
import { ratedOrganization } from '@keyround/core/organizations/contract';
import { emit, type MemberContext } from '../platform/context';
import { columnsOf, notFound } from '../platform/database/conditions';
import { lockOrganization } from './readOrganization';

export async function editOrganization(ctx: MemberContext, input: Received<'editOrganization'>) {
  const { id } = input;
  if (id !== ctx.caller.orgId) throw notFound();
  const before = await lockOrganization(ctx, id);
  const changes = columnsOf(input);
  if (Object.keys(changes).length === 0) return id;
  const after = await ctx.db
    .updateTable('organizations')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const record = { type: 'organization', id, orgId: id } as const;
  await emit(ctx, 'record.changed', { ...record, siteId: null, alsoRoles: roles });
  await emit(ctx, 'record.audited', {
    ...record,
    actorId: ctx.caller.id,
    label: after.name,
    before: ratedOrganization.parse(before),
    after: ratedOrganization.parse(after),
  });
  return id;
}
