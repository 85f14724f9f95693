import { isManager } from '@keyround/core/access/roles';
import type { CalendarDate } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { Given } from '../platform/database/conditions';
import { atOwnSites, inOrganization, type Viewer } from '../platform/scope';

export const ownRows = (caller: Viewer, table: string) =>
  sql<boolean>`(${inOrganization(caller, table)} and ${sql.ref(`${table}.user_id`)} = ${caller.id})`;

/** The shifts or attendance in the caller's lists: a manager's sites, and anyone else's own. */
export const listedFor = (caller: Viewer, table: string) =>
  isManager(caller.role) ? atOwnSites(caller, table) : ownRows(caller, table);

/** The same, and a supervisor's own records at a site that they have left. For reading one record. */
export const readableBy = (caller: Viewer, table: string) =>
  sql<boolean>`(${inOrganization(caller, table)} and (${listedFor(caller, table)} or ${ownRows(caller, table)}))`;

export const datedWithin = (
  column: string,
  { from, to }: { from?: Given<CalendarDate>; to?: Given<CalendarDate> },
) => sql<boolean>`${sql.ref(column)} between ${from ?? '-infinity'} and ${to ?? 'infinity'}`;
