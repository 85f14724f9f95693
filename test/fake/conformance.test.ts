import { connectApi } from '@keyround/app/src/infrastructure/httpApi';
import { can } from '@keyround/core/access/permissions';
import { contract } from '@keyround/core/api/contract';
import { MINUTE_MS, plusMs } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addRoute } from '../support/patrols';
import { photoFile } from '../support/photos';
import { serverForFile } from '../support/serverForFile';
import { createFakeServer } from './fakeServer';

const server = await serverForFile();
const { clock, stamp } = server;

async function realWorld() {
  const org = await server.organization();
  return {
    api: connectApi({ serverUrl: server.url, clock, language: () => 'en' }),
    site: org.site,
    addRoute: (fields) => addRoute(org, fields),
    async addPerson(role) {
      const { id, tokens } = await org.add(role);
      return { signIn: () => tokens, deactivate: () => org.admin.call('editUser', { id, active: false }) };
    },
    expireAccessTokens: () => clock.set(plusMs(clock.now(), 15 * MINUTE_MS)),
  };
}

const outcomeOf = (call) =>
  call.then(
    () => 'ok',
    (error) => `${error.status} ${error.body?.code ?? error.stack}`,
  );

describe.each([
  ['the fake', () => createFakeServer(clock)],
  ['the real server', realWorld],
])('%s, through the app’s own client interface', (_, makeWorld) => {
  let world, guard;

  async function join(role) {
    const person = await world.addPerson(role);
    const tokens = person.signIn();
    const call = (name, input = {}, file = undefined) =>
      world.api.call(name, input, { accessToken: tokens.access_token, file });
    return { ...person, tokens, call, outcome: (...request) => outcomeOf(call(...request)) };
  }

  const incident = (fields = {}) => ({
    ...stamp(),
    site_id: world.site.id,
    category: 'hazard',
    severity: 'low',
    description: 'Wet floor',
    ...fields,
  });
  const attendance = (type, fields = {}) => ({
    ...stamp(),
    site_id: world.site.id,
    type,
    lat: 40,
    lng: -74,
    accuracy_m: 10,
    ...fields,
  });
  const refresh = ({ refresh_token }) => world.api.call('refreshTokens', { refresh_token });

  beforeEach(async () => {
    world = await makeWorld();
    guard = await join('guard');
  });

  test('a replay gives the first result, and the same id with other content is a conflict', async () => {
    const report = incident({ at: '2027-01-10T03:00:00.000Z' });
    const first = await guard.call('reportIncident', report);
    expect(first).toMatchObject({
      id: report.client_id,
      at: report.at,
      received_at: clock.now(),
      status: 'open',
    });
    expect(await guard.call('reportIncident', report)).toEqual(first);
    expect(await guard.outcome('reportIncident', { ...report, severity: 'high' })).toBe(
      '409 client_id_reused',
    );
    expect((await guard.call('getMyIncidents')).items).toEqual([first]);
  });

  test('a photo needs its record, and counts once', async () => {
    const report = incident();
    const upload = ['addIncidentPhoto', { ...stamp(), id: report.client_id }, await photoFile()];
    expect(await guard.outcome(...upload)).toBe('404 not_found');
    await guard.call('reportIncident', report);
    expect(await guard.call(...upload)).toEqual(await guard.call(...upload));
    const [{ photo_paths }] = (await guard.call('getMyIncidents')).items;
    expect(photo_paths).toEqual([`${world.site.org_id}/incident/${report.client_id}/1.jpg`]);
  });

  test.each(['occupant', 'guard', 'technician', 'supervisor'])(
    'everything that a %s may not do is a 403',
    async (role) => {
      const person = await join(role);
      const forbidden = Object.keys(contract).filter((name) => {
        const { permission } = contract[name];
        return permission !== 'public' && permission !== 'account' && !can(role, permission);
      });
      const outcomes = await Promise.all(forbidden.map((name) => person.outcome(name, { id: randomUUID() })));
      expect(new Set(outcomes)).toEqual(new Set(['403 forbidden']));
    },
  );

  test('attendance is fenced, alternates and is stored once', async () => {
    const checkIn = attendance('in', { at: '2027-01-12T13:00:00.000Z' });
    expect(await guard.outcome('recordAttendance', attendance('out'))).toMatch(/ not_checked_in$/);
    await expect(guard.call('recordAttendance', { ...checkIn, lat: 40.002698 })).rejects.toThrow(
      'Outside site area (300 m)',
    );
    expect(await guard.outcome('recordAttendance', { ...checkIn, lat: 'north' })).toBe('400 invalid_input');
    expect(await guard.call('recordAttendance', checkIn)).toEqual(
      await guard.call('recordAttendance', checkIn),
    );
    expect(await guard.outcome('recordAttendance', attendance('in'))).toBe('409 already_checked_in');
    await guard.call('recordAttendance', attendance('out', { check_in_id: checkIn.client_id }));
    expect((await guard.call('listAttendance')).items).toMatchObject([
      { type: 'out' },
      { type: 'in', at: checkIn.at, status: 'unscheduled' },
    ]);
  });

  test('a patrol keeps each checkpoint once and refuses one that is off the route', async () => {
    const { route, checkpoints } = await world.addRoute({ names: ['A', 'B'] });
    const [a, b] = checkpoints;
    const [stray] = (await world.addRoute({ names: ['Roof'] })).checkpoints;
    const { client_id: id } = await guard.call('startRun', { ...stamp(), route_id: route.id });
    const outcomes = [];
    for (const { qr_value } of [a, stray, b, a]) {
      clock.set(plusMs(clock.now(), MINUTE_MS));
      outcomes.push(await guard.outcome('scanCheckpoint', { ...stamp(), id, method: 'qr', value: qr_value }));
    }
    expect(outcomes).toEqual(['ok', '422 not_on_route', 'ok', 'ok']);
    expect(await guard.call('finishRun', { ...stamp(), id })).toMatchObject({
      status: 'completed',
      scans: [{ checkpoint_id: a.id }, { checkpoint_id: b.id }],
    });
  });

  test('a second SOS joins the active alert', async () => {
    const { id } = await guard.call('raiseAlert', stamp());
    expect(await guard.call('raiseAlert', stamp())).toMatchObject({
      id,
      status: 'active',
      site_id: world.site.id,
    });
  });

  test('a kept read comes again only when it has changed', async () => {
    const read = (etag) =>
      world.api.readIfChanged('getMyIncidents', etag, { accessToken: guard.tokens.access_token });
    const { etag } = await read(undefined);
    expect(await read(etag)).toBeNull();
    await guard.call('reportIncident', incident());
    expect((await read(etag)).data.items).toHaveLength(1);
  });

  test('a refresh token works until its successor is first used', async () => {
    world.expireAccessTokens();
    expect(await guard.outcome('getMe')).toBe('401 unauthenticated');
    await refresh(guard.tokens);
    const { access_token } = await refresh(await refresh(guard.tokens));
    expect(await outcomeOf(refresh(guard.tokens))).toBe('401 unauthenticated');
    expect(await world.api.call('getMe', {}, { accessToken: access_token })).toMatchObject({ role: 'guard' });
  });

  test.each([
    ['signing out', () => world.api.call('signOut', { refresh_token: guard.tokens.refresh_token })],
    ['being deactivated', () => guard.deactivate()],
  ])('%s ends both tokens', async (_, end) => {
    await end();
    expect(await guard.outcome('getMe')).toMatch(/^401 /);
    expect(await outcomeOf(refresh(guard.tokens))).toMatch(/^401 /);
  });
});
