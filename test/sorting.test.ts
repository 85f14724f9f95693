import { contract } from '@keyround/core/api/contract';
import { reportReads } from '@keyround/core/reports/contract';
import { SORTED_WHOLE_UNDER } from '@keyround/server/platform/database/orders';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { addAsset } from './support/assets';
import { checkOut, siteTime } from './support/attendance';
import { busyMorning } from './support/busyMorning';
import { byDepth } from './support/depth';
import { addStartedOrder, finishOrder } from './support/maintenance';
import { sendRequest } from './support/requests';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const { admin, supervisor, places } = await busyMorning(server);
const [{ site, guards, technician }, other] = places;

// Names that differ, beside the many that tie.
await admin.call('editUser', { id: guards[0].id, name: 'Zoe' });
await admin.call('editUser', { id: other.guards[0].id, name: 'Ángel' });
await admin.call('editUser', { id: other.technician.id, name: 'bea' });
await checkOut(guards[0], site, '01-12 08:30');
await checkOut(guards[1], site, '01-12 08:20');
await guards[2].call('claimTime', {
  site_id: site.id,
  in_at: siteTime('01-11 08:00'),
  reason: 'Flat battery',
});
await finishOrder(technician, await addStartedOrder(places[0], technician));
await technician.call('raiseAlert', server.stamp());
await sendRequest(admin, site, { location: 'Attic', urgent: true });
for (const manager of [supervisor, admin])
  await manager.call(
    'endEvacuation',
    await manager.call('startEvacuation', { site_id: site.id }).then(({ id }) => ({ id })),
  );

const january = { from: '2027-01-01', to: '2027-01-31' };
const required = {
  listTimesheets: january,
  ...Object.fromEntries(Object.values(reportReads).map((report) => [report, january])),
  getServiceReport: { ...january, site_id: site.id },
};

const sortsOfLists = Object.entries(contract)
  .filter(([, { input }]) => input?.shape.direction)
  .flatMap(([list, { input }]) => z.toJSONSchema(input.shape.sort).enum.map((sort) => [list, sort]));

async function readAll(list, query, reader = admin) {
  const { items, next_cursor: cursor } = await reader.call(list, { ...required[list], ...query });
  return cursor ? [...items, ...(await readAll(list, { ...query, cursor }, reader))] : items;
}

const idsIn = (items) => items.map((item) => item.id ?? item.user_id).sort();

test.each(sortsOfLists)('%s by %s pages through every row once, up and down', async (list, sort) => {
  const up = await readAll(list, { sort, direction: 'asc', limit: 200 });
  expect(up.length).toBeGreaterThan(1);
  expect(idsIn(up)).toEqual(idsIn(await readAll(list, { limit: 200 })));
  const limit = Math.ceil(up.length / byDepth({ quick: 2, thorough: 6 }));
  expect(await readAll(list, { sort, direction: 'asc', limit })).toEqual(up);
  expect(await readAll(list, { sort, direction: 'desc', limit })).toEqual(up.toReversed());
});

test.each(['listRuns', 'listStays', 'listIncidents', 'listWorkOrders', 'listAlerts'])(
  '%s by site still holds only a supervisor’s own',
  async (list) => {
    const items = await readAll(list, { sort: 'site', direction: 'desc', limit: 3 }, supervisor);
    expect(idsIn(items)).toEqual(idsIn(await readAll(list, { site_id: site.id })));
  },
);

test.each([
  ['listIncidents', 'severity', 'severity', ['low', 'high', 'critical']],
  ['listIncidents', 'reporter', 'reporter_name', ['Ángel', 'Zoe']],
  ['listIncidents', 'status', 'status', ['open', 'in_review', 'closed']],
  ['listUsers', 'role', 'role', ['admin', 'supervisor', 'technician', 'guard']],
  ['listTimesheets', 'late_min', 'late_min', [0, 15]],
  ['listTimesheets', 'to_settle', 'to_settle', [0, 1]],
  ['listRuns', 'guard', 'guard_name', ['Ángel', 'Zoe', null]],
  ['listRuns', 'site', 'site_id', [site.id, other.site.id]],
  ['listRuns', 'status', 'status', ['scheduled', 'completed', 'missed']],
  ['listStays', 'name', 'user_name', ['Ángel', 'bea', 'Test guard', 'Test technician', 'Zoe']],
  ['listStays', 'status', 'problem', ['claimed', 'no_check_out', null]],
  ['listStays', 'length', 'out_at', [null, siteTime('01-12 08:20'), siteTime('01-12 08:30')]],
  ['listRequests', 'status', 'status', ['submitted', 'rejected']],
  ['listAlerts', 'answered_in', 'status', ['acknowledged', 'active']],
  ['listAuditEntries', 'action', 'action', ['created', 'changed']],
  ['listWorkOrders', 'assignee', 'assignee_name', ['bea', 'Test technician', null]],
  ['listWorkOrders', 'status', 'overdue', [true, false]],
  ['listWorkOrders', 'status', 'status', ['open', 'assigned', 'open', 'assigned', 'done', 'cancelled']],
  ['getAttendanceReport', 'name', 'user_name', ['Ángel', 'bea', 'Test guard', 'Test technician', 'Zoe']],
  ['getPatrolReport', 'status', 'status', ['completed', 'missed']],
  ['listParts', 'status', 'low_stock', [true, false]],
])('%s by %s has its %s in order', async (list, sort, field, values) => {
  const sorted = (await readAll(list, { sort, direction: 'asc' })).map((item) => item[field]);
  expect(sorted.filter((value, index) => value !== sorted[index - 1])).toEqual(values);
});

test('text sorts without regard to case or accents, and its numbers by size', async () => {
  const organization = await server.organization();
  const locations = ['Ático', 'basement', 'Floor 2', 'floor 10'];
  await Promise.all(locations.map((location) => addAsset(organization, { location })));
  const { items } = await organization.admin.call('listAssets', { sort: 'location' });
  expect(items.map(({ location }) => location)).toEqual(locations);
});

test('a list too long to sort whole pages by name all the same, with the nameless last', async () => {
  const organization = await server.organization();
  const names = ['Ángel', 'bea', 'bea', 'Never answers', 'Zoe'];
  const managers = await Promise.all(names.map((name) => organization.add('supervisor', { name })));
  const [angel, bea, namesake, , zoe] = managers.map(({ id }) => id);
  const answerers = [zoe, null, angel, zoe, null, namesake, angel];
  const alerts = Array.from({ length: SORTED_WHOLE_UNDER + 10 }, (_, n) => {
    const at = `2027-01-1${n % 3}T08:00:00.000Z`;
    const ack_by = n < 3 ? bea : answerers[n % answerers.length];
    const times = { at, last_held_at: at, raised_at: at, received_at: at, ack_at: ack_by && at };
    return { org_id: organization.id, id: randomUUID(), user_id: zoe, status: 'resolved', ack_by, ...times };
  });
  await server.db.insertInto('alerts').values(alerts).execute();

  const turns = [angel, ...[bea, namesake].sort(), zoe, null];
  const keyOf = ({ ack_by, received_at, id }) => `${turns.indexOf(ack_by)} ${received_at} ${id}`;
  const expected = alerts.map(keyOf).sort();
  const read = async (direction) =>
    (await readAll('listAlerts', { sort: 'acknowledger', direction, limit: 200 }, organization.admin)).map(
      keyOf,
    );
  expect(await read('asc')).toEqual(expected);
  expect(await read('desc')).toEqual(expected.toReversed());
});
