import { HOUR_MS } from '@keyround/core/values/time';
import { addAsset } from '@keyround/test/support/assets';
import { reportIncident } from '@keyround/test/support/incidents';
import { noticesOf } from '@keyround/test/support/notices';
import { addRoute } from '@keyround/test/support/patrols';
import { staffedWith } from '@keyround/test/support/people';
import { addPhoto, photoFile } from '@keyround/test/support/photos';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();
const building = () => staffedWith(server, 'supervisor', 'guard', 'technician');
const report = (person, site, fields) => reportIncident(server, person, site, fields);
const descriptions = ({ items }) => items.map((incident) => incident.description);

test('a report needs no patrol or position, keeps its own time, and is stored once', async () => {
  const { guard, supervisor, site } = await building();
  const fields = { client_id: server.stamp().client_id, at: '2027-01-12T03:00:00.000Z' };
  const incident = await report(guard, site, fields);
  expect(incident).toMatchObject({
    id: fields.client_id,
    at: fields.at,
    reporter_id: guard.id,
    status: 'open',
    run_id: null,
    lat: null,
    photo_paths: [],
    flags: ['received_late'],
  });
  expect(await report(guard, site, fields)).toEqual(incident);
  await expect(report(guard, site, { ...fields, severity: 'low' })).rejects.toThrow('client_id_reused');
  await expect(report(guard, site, { lat: 40 })).rejects.toThrow(/400.*"lng"/);
  // 03:00 UTC is still the 11th in New York.
  expect(
    (await supervisor.call('listIncidents', { from: '2027-01-11', to: '2027-01-11' })).items,
  ).toHaveLength(1);
  expect((await supervisor.call('listIncidents', { from: '2027-01-12' })).items).toEqual([]);
});

test('its reporter adds to a report: colleagues read that, but still no review note', async () => {
  const { guard, supervisor, site, add } = await building();
  const [{ id, description }, colleague] = [await report(guard, site), await add('guard')];
  await supervisor.call('reviewIncident', { id, status: 'in_review', note: 'For managers' });
  const addition = { id, ...server.stamp(), at: '2027-01-12T13:50:00.000Z', note: 'It is the east door' };
  expect(await colleague.outcome('addToIncident', addition)).toBe('404 not_found');
  await guard.call('addToIncident', addition);
  await guard.call('addToIncident', addition);
  expect(await colleague.call('getIncident', { id })).toMatchObject({
    description,
    reviews: [{ note: '' }, { addition: true, at: addition.at, note: addition.note }],
  });
  expect((await noticesOf(supervisor))[0].body).toBe('Test guard: “It is the east door”');
});

test('a report made before the guard left the site is accepted and flagged', async () => {
  const { admin, guard, site, addSite } = await building();
  server.clock.set('2027-01-12T14:05:00.000Z');
  await admin.call('editUser', { id: guard.id, site_ids: [(await addSite()).id] });
  server.clock.set('2027-01-12T14:10:00.000Z');
  expect((await report(guard, site, { at: '2027-01-12T14:01:00.000Z' })).flags).toEqual(['left_site']);
  await expect(report(guard, site)).rejects.toThrow('404');
});

test('a report outlives its asset’s move to another site', async () => {
  const organization = await building();
  const { admin, guard, site, addSite } = organization;
  const { id: asset_id } = await addAsset(organization);
  server.clock.set('2027-01-12T14:05:00.000Z');
  await admin.call('editAsset', { id: asset_id, site_id: (await addSite()).id });
  expect(await report(guard, site, { asset_id, at: '2027-01-12T14:01:00.000Z' })).toMatchObject({
    asset_id: null,
  });
  await expect(report(guard, site, { asset_id })).rejects.toThrow('404');
});

test('a report names its run by the start’s client_id, and its checkpoint', async () => {
  const { admin, guard, site } = await building();
  const {
    route,
    checkpoints: [checkpoint],
  } = await addRoute({ admin, site }, { names: ['Dock'], times: ['09:05'] });
  const start = server.stamp();
  const run = await guard.call('startRun', { ...start, route_id: route.id });
  expect(run.id).not.toBe(start.client_id);
  const incident = await report(guard, site, { run_id: start.client_id, checkpoint_id: checkpoint.id });
  expect(incident).toMatchObject({ run_id: run.id, checkpoint_name: 'Dock' });
  await report(guard, site);
  expect((await admin.call('listIncidents', { run_id: run.id })).items).toMatchObject([{ id: incident.id }]);
});

test('high and critical incidents notify before any photo arrives, and lesser ones don’t', async () => {
  const { guard, supervisor, site } = await building();
  for (const severity of ['low', 'medium', 'high', 'critical']) {
    await report(guard, site, { severity, description: `Reported as ${severity}` });
  }
  const told = (await noticesOf(supervisor)).map(({ body }) => /Reported as (\w+)/.exec(body)[1]);
  expect(told.sort()).toEqual(['critical', 'high']);
  expect(await supervisor.call('countIncidents')).toEqual({ open: 4, serious: 2 });
});

test('a review changes the status and adds notes, which only managers read, and never the report', async () => {
  const { guard, supervisor, site } = await building();
  const incident = await report(guard, site);
  const { id } = incident;
  await supervisor.call('reviewIncident', {
    id,
    note: 'Third time this month',
    description: 'Nothing',
    severity: 'low',
  });
  const closed = await supervisor.call('reviewIncident', { id, status: 'closed', note: 'Oiled' });
  expect({ ...closed, reviews: [] }).toEqual({ ...incident, status: 'closed' });
  expect(closed.reviews).toMatchObject([
    { status: null, note: 'Third time this month', user_name: 'Test supervisor', at: server.clock.now() },
    { status: 'closed', note: 'Oiled' },
  ]);
  expect((await guard.call('getIncident', { id })).reviews).toMatchObject([{ status: 'closed', note: '' }]);
});

test('a guard sees their own reports and the site’s open hazards and faults, a technician only their own', async () => {
  const { guard, technician, supervisor, site, add } = await building();
  const colleague = await add('guard');
  const theft = await report(colleague, site, { category: 'incident', description: 'Theft' });
  await report(colleague, site, { category: 'hazard', description: 'Ice' });
  const mended = await report(colleague, site, { description: 'Mended' });
  const own = await report(guard, site, { category: 'incident', description: 'Own' });
  for (const { id } of [mended, own]) await supervisor.call('reviewIncident', { id, status: 'closed' });
  for (const read of ['listIncidents', 'getMyIncidents']) {
    expect(descriptions(await guard.call(read)).sort()).toEqual(['Ice', 'Own']);
    expect(descriptions(await technician.call(read))).toEqual([]);
  }
  expect(await guard.outcome('getIncident', { id: theft.id })).toBe('404 not_found');
  expect(descriptions(await supervisor.call('listIncidents', { open: true })).sort()).toEqual([
    'Ice',
    'Theft',
  ]);
  expect(descriptions(await supervisor.call('listIncidents', { open: false, q: 'MEND' }))).toEqual([
    'Mended',
  ]);
});

test('a critical hazard becomes one urgent order, with its text, asset, place and photos', async () => {
  const organization = await building();
  const { admin, guard, supervisor, technician, site } = organization;
  const asset = await addAsset(organization);
  const { id } = await report(guard, site, {
    category: 'hazard',
    severity: 'critical',
    description: 'Water on the switchboard',
    location: 'B2',
    asset_id: asset.id,
    lat: 40.0001,
    lng: -74,
  });
  await addPhoto(guard, 'addIncidentPhoto', { id });
  const replies = await Promise.all(
    [admin, supervisor, supervisor].map((manager) =>
      manager.send('orderIncidentRepair', { id, assignee_id: technician.id }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  const { items } = await admin.call('listWorkOrders');
  expect(items).toHaveLength(1);

  await addPhoto(guard, 'addIncidentPhoto', { id });
  const order = await technician.call('getWorkOrder', { id: items[0].id });
  expect(order).toMatchObject({
    source: 'incident',
    source_id: id,
    priority: 'urgent',
    asset_id: asset.id,
    description: 'Water on the switchboard',
    origins: [{ location: 'B2', lat: 40.0001, contact_name: 'Test guard' }],
  });
  expect(order.photos).toHaveLength(2);
  const incident = await guard.call('getIncident', { id });
  expect(incident).toMatchObject({ status: 'in_review', work_order_id: order.id });
  expect(incident.photo_paths).toEqual([1, 2].map((n) => `${organization.id}/incident/${id}/${n}.jpg`));
});

test('a plain incident gets no order, and a fault gets a new one once its first is cancelled', async () => {
  const { guard, supervisor, site } = await building();
  const theft = await report(guard, site, { category: 'incident' });
  expect(await supervisor.outcome('orderIncidentRepair', { id: theft.id })).toBe('422 not_repairable');
  const { id } = await report(guard, site, { severity: 'high' });
  const first = await supervisor.call('orderIncidentRepair', { id });
  expect(first.priority).toBe('high');
  await supervisor.call('setWorkOrderStatus', { id: first.id, status: 'cancelled', note: 'Wrong trade' });
  expect((await supervisor.call('orderIncidentRepair', { id })).id).not.toBe(first.id);
});

test('only the reporter adds photos', async () => {
  const { guard, supervisor, site } = await building();
  const { id } = await report(guard, site);
  const outcome = supervisor.outcome(
    'addIncidentPhoto',
    { id, ...server.stamp() },
    { file: await photoFile() },
  );
  expect(await outcome).toBe('404 not_found');
});

test('a supervisor’s report and photo are kept when they arrive after a move to another site', async () => {
  const { admin, supervisor, site, addSite } = await building();
  const stamp = server.stamp();
  server.clock.advance(HOUR_MS);
  await admin.call('editUser', { id: supervisor.id, site_ids: [(await addSite()).id] });
  const { id } = await report(supervisor, site, stamp);
  await addPhoto(supervisor, 'addIncidentPhoto', { id });
  expect(await admin.call('getIncident', { id })).toMatchObject({
    flags: ['received_late', 'left_site'],
    photos: [{}],
  });
  expect(await supervisor.outcome('getIncident', { id })).toBe('404 not_found');
});

test('a report that names a run still to come does not keep its route from being edited', async () => {
  const place = await building();
  const { route } = await addRoute(place, { times: ['03:00'] });
  const [run] = (await place.guard.call('listRuns')).items;
  expect((await report(place.guard, place.site, { run_id: run.id })).run_id).toBeNull();
  expect(await place.admin.outcome('editRoute', { id: route.id, times: [] })).toBe('200');
});
