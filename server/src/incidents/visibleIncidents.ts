import { isManager } from '@keyround/core/access/roles';
import type { IncidentFilters } from '@keyround/core/incidents/contract';
import { sql } from 'kysely';
import type { Member, MemberContext } from '../platform/context';
import { holdsText, matching, notFound } from '../platform/database/conditions';
import { atOwnSites, inOrganization } from '../platform/scope';

/** "Open" wherever incidents are counted: one in review still needs someone. */
export const isOpenIncident = sql<boolean>`incidents.status <> 'closed'`;

/** What a guard must know of, whoever reported it. */
export const isOpenDanger = (caller: Member) =>
  sql<boolean>`(${atOwnSites(caller, 'incidents')} and ${isOpenIncident} and incidents.category <> 'incident')`;

const checksOfRepair = sql`from incident_reviews review
  where review.org_id = incidents.org_id and review.incident_id = incidents.id
    and review.work_order_id = incidents.work_order_id and review.fixed is not null`;

/** When the latest repair of the `incidents` row was last checked, if it has been. */
export const repairCheckedAt = sql<string | null>`(select max(review.at) ${checksOfRepair})`;

/** As `faultStage` has it: checked, and open all the same. It waits for a follow-up order, or to be closed. */
const isNotFixed = sql<boolean>`(${isOpenIncident} and exists(select ${checksOfRepair}))`;

const isOwnReport = (caller: Member) =>
  sql<boolean>`(${inOrganization(caller, 'incidents')} and incidents.reporter_id = ${caller.id})`;

export function mayReadIncident(caller: Member) {
  if (isManager(caller.role)) return atOwnSites(caller, 'incidents');
  const own = isOwnReport(caller);
  return caller.role === 'guard' ? sql<boolean>`(${own} or ${isOpenDanger(caller)})` : own;
}

export const visibleIncidents = ({ db, caller }: MemberContext) =>
  db.selectFrom('incidents').where(mayReadIncident(caller));

/** For a report and its photos on their way in, since a supervisor may have left the site by then. */
export const ownReports = ({ db, caller }: MemberContext) =>
  db.selectFrom('incidents').where(isOwnReport(caller));

/** A count over this equals the list with the same filters. */
export function filteredIncidents(ctx: MemberContext, filters: IncidentFilters) {
  const { q, open, from, to, site_id, reporter_id, run_id, asset_id, status, category, severity } = filters;
  let incidents = visibleIncidents(ctx).where(
    matching({ site_id, reporter_id, run_id, asset_id, status, category, severity }),
  );
  if (open !== undefined)
    incidents = incidents.where((eb) => (open ? isOpenIncident : eb.not(isOpenIncident)));
  if (filters.not_fixed !== undefined)
    incidents = incidents.where((eb) => (filters.not_fixed ? isNotFixed : eb.not(isNotFixed)));
  if (from) incidents = incidents.where('date', '>=', from);
  if (to) incidents = incidents.where('date', '<=', to);
  return q ? incidents.where(holdsText('search', q)) : incidents;
}

export const findIncident = (ctx: MemberContext, { id }: { id: string }) =>
  visibleIncidents(ctx).select('id').where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const lockIncident = (ctx: MemberContext, { id }: { id: string }) =>
  visibleIncidents(ctx).selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);

export type IncidentRow = Awaited<ReturnType<typeof lockIncident>>;
