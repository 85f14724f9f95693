import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { Updateable } from 'kysely';
import { emit, type MemberContext } from '../platform/context';
import { columnsOf, notFound } from '../platform/database/conditions';
import type { Checkpoints } from '../platform/database/schema.generated';
import { inOrganization } from '../platform/scope';
import { newLabel } from '../tags/labels';
import { announceCheckpoint } from './events';

async function change(ctx: MemberContext, id: string, changes: Updateable<Checkpoints>) {
  const checkpoint = await ctx.db
    .updateTable('checkpoints')
    .set(changes)
    .where(inOrganization(ctx.caller, 'checkpoints'))
    .where('id', '=', id)
    .returning(['org_id', 'id', 'site_id'])
    .executeTakeFirstOrThrow(notFound);
  await announceCheckpoint(ctx, checkpoint);
  return id;
}

async function refuseIfOnRoute({ db, caller }: MemberContext, id: string) {
  const route = await db
    .selectFrom('routes')
    .select('name')
    .where(inOrganization(caller, 'routes'))
    .where('archived_at', 'is', null)
    .where((eb) => eb(eb.val(id), '=', eb.fn.any('checkpoint_ids')))
    .executeTakeFirst();
  if (route) throw new Problem('checkpoint_in_use', { route: route.name });
}

export async function editCheckpoint(ctx: MemberContext, input: Received<'editCheckpoint'>) {
  const id = await change(ctx, input.id, { ...columnsOf(input), labelled_at: ctx.now });
  if (input.archived) await refuseIfOnRoute(ctx, id);
  await emit(ctx, 'checkpoint.edited', { orgId: ctx.caller.orgId, id });
  return id;
}

export const replaceCheckpointLabel = (ctx: MemberContext, { id }: Received<'replaceCheckpointLabel'>) =>
  change(ctx, id, newLabel(ctx));
