import { firstDaySteps } from '@keyround/core/dashboard/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import type { DB } from '../platform/database/schema.generated';
import { inOrganization } from '../platform/scope';
import { readTogether } from './readTogether';

export async function getFirstDay(ctx: MemberContext) {
  const { caller } = ctx;
  const hasAny = (table: keyof DB, condition = sql`true`) =>
    sql<boolean>`exists (select from ${sql.table(table)} where ${inOrganization(caller, table)} and ${condition})`;
  const taken = await readTogether(ctx, {
    site: hasAny('sites'),
    people: sql<boolean>`${hasAny('invites')} or ${hasAny('users', sql`id <> ${caller.id}`)}`,
    shift: hasAny('roster_entries'),
    asset: hasAny('assets'),
    checkpoint: hasAny('checkpoints'),
    route: hasAny('routes'),
    patrol: hasAny('patrol_runs', sql`guard_id is not null and finished_at is not null`),
  });
  return { org_id: caller.orgId, done: firstDaySteps.filter((step) => taken[step]) };
}
