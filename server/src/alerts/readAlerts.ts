import { isManager } from '@keyround/core/access/roles';
import type { Alert, AlertDetail } from '@keyround/core/alerts/contract';
import type { Received } from '@keyround/core/api/contract';
import { sql } from 'kysely';
import type { Context, Member, MemberContext } from '../platform/context';
import { matching, notFound } from '../platform/database/conditions';
import { instantAsText, lookUp } from '../platform/database/lookUp';
import { byKeys, byNameOf } from '../platform/database/orders';
import { readPage } from '../platform/database/paging';
import { atOwnSites, inOrganization } from '../platform/scope';

/** Written out, so that a prepared statement can use the indexes of open alerts. */
export const isOpen = sql<boolean>`alerts.status <> 'resolved'`;

export function isVisibleTo(caller: Member) {
  const own = sql<boolean>`(${inOrganization(caller, 'alerts')} and alerts.user_id = ${caller.id})`;
  return isManager(caller.role) ? sql<boolean>`(${own} or ${atOwnSites(caller, 'alerts')})` : own;
}

const personIn = <Person>(column: string) =>
  sql<Person>`(select json_build_object('name', name, 'phone', phone) from users where id = ${sql.ref(column)})`;

/** Read afresh, because an SOS overtakes the scans that were waiting on the same phone. */
const lastCheckpoint = sql<Alert['last_checkpoint']>`(
  select json_build_object(
    'name', ${lookUp('checkpoints', 'name', 'scan.checkpoint_id')},
    'at', ${instantAsText('scan.at')}
  )
  from patrol_runs run
  join patrol_scans scan on scan.org_id = run.org_id and scan.run_id = run.id
  where run.org_id = alerts.org_id and run.guard_id = alerts.user_id and not alerts.drill
    and run.listed_at between alerts.at - interval '12 hours' and alerts.last_held_at + interval '1 hour'
    and scan.at <= coalesce(alerts.resolved_at, 'infinity')
  order by scan.at desc
  limit 1
)`;

const timeline = sql<AlertDetail['timeline']>`to_json(array(
  select json_build_object('kind', kind, 'at', ${instantAsText('event.at')}, 'note', note, 'user_name', name)
  from alert_events event left join users on users.id = event.user_id
  where event.org_id = alerts.org_id and alert_id = alerts.id
  order by position
))`;

const reaches = sql<AlertDetail['reaches']>`to_json(array(
  select json_build_object('user_id', users.id, 'name', name, 'way', way, 'reached_at', ${instantAsText('reached_at')})
  from alert_reaches reach join users on users.id = reach.user_id
  where reach.org_id = alerts.org_id and alert_id = alerts.id
  order by sort_name, users.id, way
))`;

export const allAlerts = ({ db }: Context) =>
  db
    .selectFrom('alerts')
    .selectAll('alerts')
    .select([
      personIn<Alert['sender']>('alerts.user_id').as('sender'),
      personIn<Alert['acknowledger']>('alerts.ack_by').as('acknowledger'),
      personIn<Alert['resolver']>('alerts.resolved_by').as('resolver'),
      lastCheckpoint.as('last_checkpoint'),
    ]);

const visibleAlerts = (ctx: MemberContext) => allAlerts(ctx).where(isVisibleTo(ctx.caller));

export const getAlert = (ctx: MemberContext, { id }: { id: string }) =>
  visibleAlerts(ctx)
    .select([timeline.as('timeline'), reaches.as('reaches')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

const byTime = [sql.ref('received_at'), sql.ref('alerts.id')];
const orders = {
  time: byKeys(byTime),
  sender: byNameOf('users', 'alerts.user_id', byTime),
  site: byNameOf('sites', 'alerts.site_id', byTime),
  acknowledger: byNameOf('users', 'alerts.ack_by', byTime),
  answered_in: byKeys([sql`coalesce(ack_at - received_at, interval '100 years')`, sql.ref('alerts.id')]),
  status: byKeys([sql.ref('status'), ...byTime]),
};

export function listAlerts(ctx: MemberContext, input: Received<'listAlerts'>) {
  const { status, site_id } = input;
  let alerts = visibleAlerts(ctx).where(matching({ status, site_id }));
  if (status && !status.includes('resolved')) alerts = alerts.where(isOpen);
  return readPage(alerts, input, orders[input.sort](ctx, input));
}
