import { Problem } from '@keyround/core/problems/problem';
import type { NotNull } from 'kysely';
import type { Context } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { siteIdsOfUser } from '../sites/memberships';

/** A member as the audit log compares them, held until the transaction ends. */
export const lockUser = ({ db }: Context, orgId: string, id: string) =>
  db
    .selectFrom('users')
    .select([
      'id',
      'org_id',
      'name',
      'email',
      'phone',
      'staff_number',
      'role',
      'labour_rate',
      'active',
      'deleted',
    ])
    .select(siteIdsOfUser.as('site_ids'))
    .$narrowType<{ org_id: NotNull; role: NotNull }>()
    .where('org_id', '=', orgId)
    .where('id', '=', id)
    .forNoKeyUpdate('users')
    .executeTakeFirstOrThrow(notFound);

export type UserRecord = Awaited<ReturnType<typeof lockUser>>;

/** Call it holding the organization's lock, before this person stops being an active admin. */
export async function refuseIfLastAdmin({ db }: Context, user: UserRecord) {
  if (user.role !== 'admin' || !user.active) return;
  await db
    .selectFrom('users')
    .select('id')
    .where('org_id', '=', user.org_id)
    .where('role', '=', 'admin')
    .where('active', 'is', true)
    .where('id', '!=', user.id)
    .limit(1)
    .executeTakeFirstOrThrow(() => new Problem('last_admin'));
}
