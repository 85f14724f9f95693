import type { Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { Member } from './context';
import { isAnyOf, type Given } from './database/conditions';
import type { Database } from './database/connect';

/** As much of a caller as a query may use. Only the role may change its shape. */
export interface Viewer extends Pick<Member, 'role'> {
  id: Given<string>;
  orgId: Given<string>;
  siteIds: Given<string[]>;
}

export interface Viewing {
  db: Database;
  caller: Viewer;
  now: Given<Instant>;
}

export const reachesSite = (caller: Member, siteId: string) =>
  caller.role === 'admin' || caller.siteIds.includes(siteId);

/** The rows of `table` in the caller's organization. */
export const inOrganization = (caller: Viewer, table: string) =>
  sql<boolean>`${sql.ref(`${table}.org_id`)} = ${caller.orgId}`;

/** The rows of `table` at the caller's sites. An admin's sites are all of the organization's. */
export function atOwnSites(caller: Viewer, table: string, siteColumn = 'site_id') {
  const ours = inOrganization(caller, table);
  return caller.role === 'admin'
    ? ours
    : sql<boolean>`(${ours} and ${isAnyOf(`${table}.${siteColumn}`, caller.siteIds)})`;
}
