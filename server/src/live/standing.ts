import type { Context, Member } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import { siteIdsOfUser } from '../sites/memberships';

type Standing = Pick<Member, 'sessionId' | 'siteIds'> & { orgId: string | null; role: string | null };

const spell = ({ sessionId, orgId, role, siteIds }: Standing) =>
  [sessionId, orgId, role, ...siteIds.toSorted()].join();

/** Reads these people afresh, and gives the test of whether one's session, role and sites are as they were. */
export async function recheck({ db }: Context, members: Member[]) {
  const sessionIds = members.map(({ sessionId }) => sessionId);
  const current = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['sessions.id as sessionId', 'org_id as orgId', 'role', siteIdsOfUser.as('siteIds')])
    .where(isAnyOf('sessions.id', sessionIds))
    .where('users.active', 'is', true)
    .execute();
  const standings = new Set(current.map(spell));
  return (member: Member) => standings.has(spell(member));
}
