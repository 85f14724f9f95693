import { sql } from 'kysely';
import type { Member } from './context';
import { isAnyOf } from './database/conditions';

export const reachesSite = (caller: Member, siteId: string) =>
  caller.role === 'admin' || caller.siteIds.includes(siteId);

/** The rows of `table` in the caller's organization. */
export const inOrganization = (caller: Member, table: string) =>
  sql<boolean>`${sql.ref(`${table}.org_id`)} = ${caller.orgId}`;

/** The rows of `table` at the caller's sites. An admin's sites are all of the organization's. */
export function atOwnSites(caller: Member, table: string, siteColumn = 'site_id') {
  const ours = inOrganization(caller, table);
  return caller.role === 'admin'
    ? ours
    : sql<boolean>`(${ours} and ${isAnyOf(`${table}.${siteColumn}`, caller.siteIds)})`;
}
