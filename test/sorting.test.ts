import { contract } from '@keyround/core/api/contract';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { addAsset } from './support/assets';
import { busyMorning } from './support/busyMorning';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const { admin } = await busyMorning(server);
const required = { listTimesheets: { from: '2027-01-01', to: '2027-01-31' } };

const sortsOfLists = Object.entries(contract)
  .filter(([, { input }]) => input?.shape.direction)
  .flatMap(([list, { input }]) => z.toJSONSchema(input.shape.sort).enum.map((sort) => [list, sort]));

async function readAll(list, query) {
  const { items, next_cursor } = await admin.call(list, { ...required[list], ...query });
  return next_cursor ? [...items, ...(await readAll(list, { ...query, cursor: next_cursor }))] : items;
}

test.each(sortsOfLists)(
  '%s by %s pages down through exactly the reverse of its way up',
  async (list, sort) => {
    const up = await readAll(list, { sort, direction: 'asc' });
    expect(up.length).toBeGreaterThan(1);
    const limit = Math.ceil(up.length / 3);
    expect(await readAll(list, { sort, direction: 'desc', limit })).toEqual(up.toReversed());
  },
);

test.each([
  ['listIncidents', 'severity', ['low', 'high', 'critical']],
  ['listUsers', 'role', ['admin', 'supervisor', 'technician', 'guard']],
  ['listTimesheets', 'late_min', [0, 15]],
])('%s by %s runs %j', async (list, sort, values) => {
  const items = await readAll(list, { sort, direction: 'asc' });
  const sorted = items.map((item) => item[sort]);
  expect(sorted.filter((value, index) => value !== sorted[index - 1])).toEqual(values);
});

test('text sorts without regard to case or accents, and its numbers by size', async () => {
  const organization = await server.organization();
  const locations = ['Ático', 'basement', 'Floor 2', 'floor 10'];
  await Promise.all(locations.map((location) => addAsset(organization, { location })));
  const { items } = await organization.admin.call('listAssets', { sort: 'location' });
  expect(items.map(({ location }) => location)).toEqual(locations);
});
