import { managerRoles, type Role } from '@keyround/core/access/roles';
import type { Member } from '../platform/context';
import type { Events } from '../platform/events';
import { reachesSite } from '../platform/scope';

// A room is an audience (a role in an organization, or one person) at a place (a site, or one of these two).
/** Hears of records at whichever site, sites yet to be made included. */
const EVERY_SITE = 'every';
/** Hears of records that belong to no site. */
const NO_SITE = 'none';

const room = (audience: string, place: string) => `${audience} at ${place}`;
const roleIn = (orgId: string, role: Role) => `${role} of ${orgId}`;

export const roomOfPerson = (userId: string) => room(userId, NO_SITE);

export function roomsToJoin(member: Member, chosenSiteIds?: string[] | null) {
  const chosen = chosenSiteIds?.filter((id) => reachesSite(member, id));
  const forRole = chosen ?? (member.role === 'admin' ? [EVERY_SITE] : member.siteIds);
  const forPerson = chosen ?? [EVERY_SITE];
  return [
    ...[NO_SITE, ...forRole].map((place) => room(roleIn(member.orgId, member.role), place)),
    ...[NO_SITE, ...forPerson].map((place) => room(member.id, place)),
  ];
}

export function roomsToTell(change: Events['record.changed']) {
  const { orgId, siteId, managers = managerRoles, alsoRoles = [], alsoUsers = [] } = change;
  const roles = [...new Set([...managers, ...alsoRoles])].map((role) => roleIn(orgId, role));
  const places = siteId ? [siteId, EVERY_SITE] : [NO_SITE];
  return [...roles, ...alsoUsers].flatMap((audience) =>
    audience ? places.map((place) => room(audience, place)) : [],
  );
}
