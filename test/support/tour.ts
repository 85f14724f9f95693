import { Actor } from '@keyround/dev/server/actor';
import { SAMPLE_PASSWORD, sampleLogin } from '@keyround/dev/server/sample/organization';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { screen } from './screen';
import { whenQuiet } from './signal';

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

async function sampleRecords(stage) {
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
    order: await find('work_orders', { title: 'Dock door drags on its track' }),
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

/** Who opens which screens of the sample organization. A screen whose path has blanks is given the record to fill them. */
export async function planTour(stage) {
  const the = await sampleRecords(stage);
  // prettier-ignore
  const stops = {
    admin: [
      'Overview', 'Reports', 'Sites', 'NewSite', ['SiteEditor', the.site], 'Organization', 'OrganizationEditor',
      'People', 'Invites', ['PersonEditor', the.person], ['Deactivation', the.person], 'Audit', 'Transfer',
      ['Import', { kind: 'assets' }], 'NewAsset', ['AssetEditor', the.asset], 'NewPart', ['PartEditor', the.part],
      'NewRoute', ['RouteEditor', the.route], 'NewCheckpoint', ['CheckpointEditor', the.checkpoint],
      'RequestSettings', ['Poster', the.site], 'Drill', 'Profile',
    ],
    supervisor: [
      'Overview', 'Trends', 'Search', 'WorkOrders', ['WorkOrderEditor', the.order], 'Requests', 'PmPlans',
      'NewPmPlan', ['PmPlan', the.plan], ['CopyPmPlan', the.plan], 'Attendance', 'RecordStay', ['Stay', the.stay],
      'Roster', 'ShiftTemplates', 'Leave', 'ShiftGaps', ['ShiftGap', the.gap], 'Timesheets', ['Timesheet', the.stay],
      ['Person', the.person], 'Patrols', ['PatrolRun', the.run], 'Routes', ['Route', the.route], 'Checkpoints',
      ['Checkpoint', the.checkpoint], 'Incidents', ['Incident', the.incident], 'Alerts', ['Alert', the.alert],
      'RollCall', ['Evacuation', the.evacuation],
    ],
    guard: [
      'Today', 'CheckIn', 'MyPatrols', ['Walk', the.walk], 'Incidents', 'ReportIncident', 'SiteNotes', 'MyShifts',
      'Claim', 'Sync', 'Recorded',
    ],
    technician: [
      'Today', 'CheckOut', 'WorkOrders', ['WorkOrder', the.order], 'NewWorkOrder', 'Assets', ['Asset', the.asset],
      'Scanner', ['Label', the.label], 'Parts', ['Part', the.part], 'Inbox', 'NoticeSettings',
      ['NoticeLink', { type: 'work_order', id: the.order.id }],
    ],
    occupant: [
      'Requests', 'NewRequest', ['Request', the.request], ['OccupantsLabel', the.label], 'ProfileEditor', 'Account',
      'Password',
    ],
    visitor: [['ScannedPoster', the.poster], ['PrivateLink', the.privateLink], ['VisitorsLabel', the.label]],
  };
  return Object.entries(stops).map(([role, screens]) => ({
    role,
    person: role === 'visitor' ? null : { email: sampleLogin(role) },
    stops: screens.map((stop) => {
      const [name, record] = [stop].flat();
      return { name, path: `/${registeredPaths[name].replace(/:(\w+)/g, (_, blank) => record[blank])}` };
    }),
  }));
}

/** These only find out which screen to open. */
const leadsTo = { Label: '/equipment/', NoticeLink: '/work-orders/' };

/** Opens a screen without a reload, as the browser's back button would, and waits until it has all that it shows. */
export async function visit(page, { name, path }) {
  await page.evaluate(async (url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  }, path);
  await expect(async () => {
    const before = await screen(page).allTextContents();
    await whenQuiet(page, 50);
    expect(page.url()).toContain(leadsTo[name] ?? path);
    expect(await screen(page).allTextContents()).toEqual([before[0]]);
    expect(await screen(page).locator('[role=progressbar]:not([aria-valuenow])').count()).toBe(0);
  }, `${name} opens`).toPass({ intervals: [50], timeout: 20_000 });
}
