import type { Received } from '@keyround/core/api/contract';
import { readOrganization } from '../organizations/readOrganization';
import type { MemberContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';
import { newRecordId } from '../platform/http/handler';
import { announceSite } from './events';

export async function createSite(ctx: MemberContext, input: Received<'createSite'>) {
  const organization = await readOrganization(ctx, { id: ctx.caller.orgId });
  const site = await ctx.db
    .insertInto('sites')
    .values({
      ...columnsOf(input),
      org_id: organization.id,
      id: newRecordId(input),
      timezone: input.timezone ?? organization.timezone,
      created_at: ctx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await announceSite(ctx, null, site);
  return site.id;
}
