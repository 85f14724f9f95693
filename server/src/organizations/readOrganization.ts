import { isManager } from '@keyround/core/access/roles';
import type { Context, MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';

const selectOrganization = ({ db }: Context, id: string) =>
  db.selectFrom('organizations').selectAll().where('id', '=', id);

export const readOrganization = (ctx: Context, { id }: { id: string }) =>
  selectOrganization(ctx, id).executeTakeFirstOrThrow(notFound);

/** Changes to who belongs, and as what, take turns on this lock. Two admins can then never remove each other. */
export const lockOrganization = (ctx: Context, id: string) =>
  selectOrganization(ctx, id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);

export async function getOrganization(ctx: MemberContext, { id }: { id: string }) {
  if (id !== ctx.caller.orgId) throw notFound();
  const organization = await readOrganization(ctx, { id });
  return isManager(ctx.caller.role) ? organization : { ...organization, labour_rate: undefined };
}
