import type { Received } from '@keyround/core/api/contract';
import type { MemberContext } from '../platform/context';
import { columnsOf, notFound } from '../platform/database/conditions';
import { inOrganization } from '../platform/scope';
import { announceSite } from './events';
import { visibleSites } from './readSites';

export async function editSite(ctx: MemberContext, input: Received<'editSite'>) {
  const { id } = input;
  const before = await visibleSites(ctx)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const changes = columnsOf(input);
  if (Object.keys(changes).length === 0) return id;
  const after = await ctx.db
    .updateTable('sites')
    .set(changes)
    .where(inOrganization(ctx.caller, 'sites'))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await announceSite(ctx, before, after);
  return id;
}
