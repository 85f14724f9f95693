import { expect, test } from 'vitest';
import { addAsset } from '@keyround/test/support/assets';
import { siteTime } from '@keyround/test/support/attendance';
import { busyMorning } from '@keyround/test/support/busyMorning';
import { addOrder, addStartedOrder, finishOrder } from '@keyround/test/support/maintenance';
import { resolveRequest, sendRequest } from '@keyround/test/support/requests';
import { serverForFile } from '@keyround/test/support/serverForFile';

const server = await serverForFile();

test('work and its cost fall in the month of their own site’s clock', async () => {
  const organization = await server.organization();
  const { admin, site } = organization;
  const inTokyo = { admin, site: await organization.addSite({ timezone: 'Asia/Tokyo' }) };
  const technician = await organization.add('technician', { sites: [site, inTokyo.site] });

  // Already February in Tokyo, and by the end in UTC too.
  server.clock.set(siteTime('01-31 18:00'));
  const orders = [];
  for (const [place, name, labour_rate] of [
    [organization, 'Pump', '9.5'],
    [inTokyo, 'Lift', '100'],
  ]) {
    const order = await addStartedOrder(place, technician, {
      asset_id: (await addAsset(place, { name })).id,
    });
    orders.push(await admin.call('editWorkOrder', { id: order.id, labour_hours: 1, labour_rate }));
  }
  const [cancelled] = [await addOrder(organization), await addOrder(organization)];
  server.clock.set(siteTime('01-31 23:30'));
  for (const order of orders) await finishOrder(technician, order);
  server.clock.set(siteTime('02-01 00:00'));
  await admin.call('setWorkOrderStatus', { id: cancelled.id, status: 'cancelled', note: 'Not needed' });

  const period = { from: '2026-11-15', to: '2027-02-28' };
  expect(await admin.call('getWorkTrend', period)).toMatchObject({
    unit: 'month',
    spans: [
      { from: '2026-11-15', to: '2026-11-30', opened: 0, closed: 0, hours_to_complete: null },
      { opened: 0 },
      { from: '2027-01-01', opened: 3, closed: 1, hours_to_complete: 5.5 },
      { from: '2027-02-01', opened: 1, closed: 2, done: 1, hours_to_complete: 5.5 },
    ],
  });
  expect(await admin.call('getCostTrend', period)).toMatchObject({
    months: [{ cost: '0' }, { cost: '0' }, { cost: '9.5' }, { cost: '100' }],
    assets: [
      { name: 'Lift', cost: '100' },
      { name: 'Pump', cost: '9.5' },
    ],
  });
  const onlyThePump = { assets: [{ name: 'Pump' }] };
  expect(await admin.call('getCostTrend', { to: '2027-01-31' })).toMatchObject(onlyThePump);
  const supervisor = await organization.add('supervisor');
  expect(await supervisor.call('getCostTrend', period)).toMatchObject(onlyThePump);
  expect((await supervisor.call('getWorkTrend', period)).spans[3]).toMatchObject({ opened: 0, closed: 1 });
});

test('punctuality, rounds and ratings are counted by week, at the caller’s own sites', async () => {
  const { supervisor, site, add, places } = await busyMorning(server);
  const occupant = await add('occupant');
  for (const rating of [5, 2]) {
    const request = await sendRequest(occupant, site);
    await resolveRequest({ supervisor, technician: places[0].technician }, request);
    await occupant.call('rateRequest', { id: request.id, rating });
  }
  expect(await supervisor.call('getServiceTrend', { from: '2026-12-28' })).toMatchObject({
    unit: 'week',
    spans: [
      { arrivals: { all: 0 }, patrol_runs: { due: 0 }, ratings: { given: 0 } },
      { to: '2027-01-10', patrol_runs: { completed: 1, due: 2 } },
      {
        to: '2027-01-12',
        arrivals: { on_time: 1, all: 2 },
        patrol_runs: { completed: 0, due: 3 },
        ratings: { stars: 7, given: 2 },
      },
    ],
  });
});
