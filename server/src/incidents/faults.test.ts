import { addAsset } from '@keyround/test/support/assets';
import { siteTime } from '@keyround/test/support/attendance';
import { repair, reportIncident } from '@keyround/test/support/incidents';
import { noticesOf } from '@keyround/test/support/notices';
import { staffedWith } from '@keyround/test/support/people';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();
const at = (time) => siteTime(`01-12 ${time}`);
const kinds = (entries) => entries.map(({ kind }) => kind);
const newsFor = async (person) => kinds(await noticesOf(person));

async function faultyBuilding() {
  const place = await staffedWith(server, 'supervisor', 'guard', 'technician');
  const fault = await reportIncident(server, place.guard, place.site);
  return {
    ...place,
    fault,
    nextGuard: await place.add('guard', { name: 'Next guard' }),
    answer: (person, fixed, fields = {}) =>
      person.outcome('verifyRepair', { ...server.stamp(), id: fault.id, fixed, ...fields }),
    read: (person = place.supervisor) => person.call('getIncident', { id: fault.id }),
  };
}

test('the reporter hears of the repair, and the next guard’s yes closes the incident once', async () => {
  const place = await faultyBuilding();
  const { fault, guard, nextGuard, supervisor, answer, read } = place;
  await repair(place, fault);
  expect(await newsFor(guard)).toEqual(['fault_repaired']);
  expect(await read()).toMatchObject({ status: 'in_review' });

  const stamp = server.stamp();
  expect([await answer(nextGuard, true, stamp), await answer(nextGuard, true, stamp)]).toEqual([
    '200',
    '200',
  ]);
  const closed = await read(guard);
  expect(closed.status).toBe('closed');
  expect(kinds(closed.thread)).toEqual(['reported', 'ordered', 'done', 'fixed']);
  expect((await nextGuard.call('getMyIncidents')).items).toEqual([]);
  expect(await newsFor(supervisor)).toEqual([]);
});

test('only a finished repair of that fault can be checked', async () => {
  const place = await faultyBuilding();
  const { fault, guard, site, supervisor, answer } = place;
  expect(await answer(guard, true)).toBe('422 repair_not_done');
  await supervisor.call('orderIncidentRepair', { id: fault.id });
  expect(await answer(guard, true)).toBe('422 repair_not_done');
  const other = await repair(place, await reportIncident(server, guard, site));
  expect(await answer(guard, true, { work_order_id: other.id })).toBe('404 not_found');
});

test('no tells the managers and allows one follow-up; incident, orders and asset share the thread', async () => {
  const place = await faultyBuilding();
  const { fault, nextGuard, supervisor, technician, answer, read } = place;
  const asset = await addAsset(place);
  const first = await repair(place, fault, { asset_id: asset.id });
  const order = () => supervisor.call('orderIncidentRepair', { id: fault.id, assignee_id: technician.id });
  expect((await order()).id).toBe(first.id);

  await supervisor.call('reviewIncident', { id: fault.id, note: 'For managers only' });
  await answer(nextGuard, false, { note: 'Still catches' });
  expect(await newsFor(supervisor)).toEqual(['fault_not_fixed']);
  const [second, twin] = await Promise.all([order(), order()]);
  expect(twin.id).toBe(second.id);

  const { thread } = await read();
  expect(thread).toMatchObject([
    { kind: 'reported', user_name: 'Test guard' },
    { kind: 'ordered', order_number: first.number },
    { kind: 'done', user_name: 'Test technician', note: '' },
    { kind: 'not_fixed', user_name: 'Next guard', note: 'Still catches' },
    { kind: 'ordered', order_number: second.number },
  ]);
  expect((await read(nextGuard)).thread).toEqual(thread);
  for (const { id } of [first, second])
    expect((await technician.call('getWorkOrder', { id })).thread).toEqual(thread);
  expect((await technician.call('getAssetFaults', { id: asset.id })).faults).toMatchObject([
    { title: 'Dock door sticks', thread },
  ]);
});

test('an asset shows a technician no report that has not become an order', async () => {
  const place = await faultyBuilding();
  const { id } = await addAsset(place);
  await reportIncident(server, place.guard, place.site, { asset_id: id });
  expect((await place.technician.call('getAssetFaults', { id })).faults).toEqual([]);
  expect((await place.supervisor.call('getAssetFaults', { id })).faults).toHaveLength(1);
});

test.each([
  ['yes 10:00', 'no 11:00', 'in_review', 1],
  ['no 11:00', 'yes 10:00', 'in_review', 1],
  ['yes 11:00', 'no 10:00', 'closed', 0],
  ['no 10:00', 'yes 11:00', 'closed', 1],
  ['yes 10:00', 'yes 11:00', 'closed', 0],
])(
  'of %s and then %s from phones with no signal, the later look leaves it %s',
  async (first, second, status, told) => {
    const place = await faultyBuilding();
    await repair(place, place.fault);
    server.clock.set(at('12:00'));
    for (const [person, said] of [
      [place.guard, first],
      [place.nextGuard, second],
    ]) {
      const [word, time] = said.split(' ');
      expect(await place.answer(person, word === 'yes', { at: at(time) })).toBe('200');
    }
    expect(await place.read()).toMatchObject({
      status,
      thread: [{}, {}, {}, { at: at('10:00') }, { at: at('11:00') }],
    });
    expect(await newsFor(place.supervisor)).toHaveLength(told);
  },
);

test('a late yes about the first repair does not close a fault whose follow-up is under way', async () => {
  const place = await faultyBuilding();
  const { fault, guard, nextGuard, supervisor, answer, read } = place;
  const first = await repair(place, fault);
  await answer(guard, false);
  const second = await supervisor.call('orderIncidentRepair', { id: fault.id });
  server.clock.set(at('12:00'));
  expect(await answer(nextGuard, true, { work_order_id: first.id })).toBe('200');
  expect(await read()).toMatchObject({ status: 'in_review', work_order_id: second.id });
});

test('a failed repair needs a manager until it has a follow-up order', async () => {
  const place = await faultyBuilding();
  const { fault, supervisor, nextGuard, answer } = place;
  async function expectWaiting(faults) {
    const { needs } = await supervisor.call('getNeeds');
    expect(needs.filter(({ kind }) => kind === 'failed_repairs')).toMatchObject(faults);
    expect((await supervisor.call('listIncidents', { not_fixed: true })).items).toMatchObject(faults);
  }
  await repair(place, fault);
  await expectWaiting([]);
  await answer(nextGuard, false);
  await expectWaiting([{ id: fault.id }]);
  await supervisor.call('orderIncidentRepair', { id: fault.id });
  await expectWaiting([]);
});
