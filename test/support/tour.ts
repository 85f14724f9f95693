import { Actor } from '@keyround/dev/server/actor';
import { SAMPLE_PASSWORD, sampleLogin } from '@keyround/dev/server/sample/organization';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

const PAGES = new URL('../../app/src/pages/', import.meta.url);

/** Each screen's path by its name. The registry is read as text, since Node can't load its components. */
export const registeredPaths = Object.fromEntries(
  readdirSync(PAGES, { recursive: true })
    .filter((file) => /\bscreens\.ts$/.test(file))
    .flatMap((file) => [
      ...readFileSync(new URL(file, PAGES), 'utf8').matchAll(/(\w+): \{[^{}]*?\bpath: '(.*?)'/g),
    ])
    .map(([, name, path]) => [name, path]),
);

export async function sampleActor(stage, role) {
  const login = { email: sampleLogin(role), password: SAMPLE_PASSWORD };
  return new Actor(stage.url, await stage.visitor.call('signIn', login));
}

export async function sampleRecords(stage) {
  const find = (table, wanted = {}) =>
    stage.db
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb.and(wanted))
      .executeTakeFirstOrThrow();
  const userId = async (role) => (await find('users', { email: sampleLogin(role) })).id;
  const [admin, guard] = [await sampleActor(stage, 'admin'), await sampleActor(stage, 'guard')];
  const route = await find('routes', { name: 'Perimeter round' });
  const asset = await find('assets', { site_id: route.site_id, status: 'operational' });
  const order = await find('work_orders', { title: 'Dock door drags on its track' });
  const poster = await find('request_posters');
  const visitorsWords = { location: 'Main lobby', description: 'The floor is wet by the lifts' };
  return {
    route,
    asset,
    poster,
    label: { code: asset.qr_value },
    site: { id: route.site_id },
    person: { id: await userId('technician') },
    alert: await find('alerts', { drill: false, site_id: route.site_id }),
    checkpoint: await find('checkpoints', { name: 'Loading dock' }),
    evacuation: await find('evacuations'),
    gap: (await admin.call('listShiftGaps', {})).items[0],
    incident: await find('incidents', { category: 'maintenance', reporter_id: await userId('guard') }),
    order,
    notice: { type: 'work_order', id: order.id },
    newRequest: await find('service_requests', { status: 'submitted', site_id: route.site_id }),
    part: await find('parts', { low_stock: true }),
    plan: await find('pm_plans'),
    request: await find('service_requests', { description: 'The tap keeps dripping' }),
    run: await find('patrol_runs', { suspect: true }),
    stay: await find('stays', { user_id: await userId('guard'), open: false }),
    privateLink: await stage.visitor.call('submitPublicRequest', { code: poster.code, ...visitorsWords }),
    walk: await guard.call('startRun', {
      client_id: randomUUID(),
      route_id: route.id,
      at: stage.clock.now(),
    }),
  };
}

/** These only find out which screen to open. */
const leadsTo = { Label: '/equipment/', NoticeLink: '/work-orders/' };

/** Who opens which screens. One whose path has blanks is given the record to fill them, and is left out without it. */
export function planTour(the = {}) {
  // prettier-ignore
  const stops = {
    admin: [
      'Overview', 'Reports', 'Sites', 'NewSite', ['SiteEditor', the.site], 'Organization', 'OrganizationEditor',
      'People', 'Invites', ['PersonEditor', the.person], ['Deactivation', the.person], 'Audit', 'Transfer',
      ['Import', { kind: 'assets' }], 'NewAsset', ['AssetEditor', the.asset], 'NewPart', ['PartEditor', the.part],
      'NewRoute', ['RouteEditor', the.route], 'NewCheckpoint', ['CheckpointEditor', the.checkpoint],
      'RequestSettings', ['Poster', the.site], 'Drill', 'Profile', ['Part', the.part], ['Asset', the.asset],
    ],
    supervisor: [
      'Overview', 'Trends', 'Search', 'WorkOrders', ['WorkOrderEditor', the.order], 'Requests', 'PmPlans',
      'NewPmPlan', ['PmPlan', the.plan], ['CopyPmPlan', the.plan], 'Attendance', 'RecordStay', ['Stay', the.stay],
      'Roster', 'ShiftTemplates', 'Leave', 'ShiftGaps', ['ShiftGap', the.gap], 'Timesheets', ['Timesheet', the.stay],
      ['Person', the.person], 'Patrols', ['PatrolRun', the.run], 'Routes', ['Route', the.route], 'Checkpoints',
      ['Checkpoint', the.checkpoint], 'Incidents', ['Incident', the.incident], 'Alerts', ['Alert', the.alert],
      'RollCall', ['Evacuation', the.evacuation], ['WorkOrder', the.order], ['Request', the.newRequest], 'SiteNotes',
    ],
    guard: [
      'Today', 'CheckIn', 'MyPatrols', ['Walk', the.walk], 'Incidents', 'ReportIncident', 'SiteNotes', 'MyShifts',
      'Claim', 'Sync', 'Recorded',
    ],
    technician: [
      'Today', 'CheckOut', 'WorkOrders', ['WorkOrder', the.order], 'NewWorkOrder', 'Assets', ['Asset', the.asset],
      'Scanner', ['Label', the.label], 'Parts', ['Part', the.part], 'Inbox', 'NoticeSettings',
      ['NoticeLink', the.notice],
    ],
    occupant: [
      'Requests', 'NewRequest', ['Request', the.request], ['OccupantsLabel', the.label], 'ProfileEditor', 'Account',
      'Password',
    ],
    visitor: [['ScannedPoster', the.poster], ['PrivateLink', the.privateLink], ['VisitorsLabel', the.label]],
  };
  return Object.entries(stops).map(([role, screens]) => ({
    role,
    stops: screens.flatMap((stop) => {
      const [name, record] = [stop].flat();
      if (Array.isArray(stop) && !record) return [];
      const path = `/${registeredPaths[name].replace(/:(\w+)/g, (_, blank) => record[blank])}`;
      return { name, path, endsAt: leadsTo[name] ?? path };
    }),
  }));
}
