import { addRoute } from '@keyround/test/support/patrols';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();

test('a route holds each of its own site’s checkpoints once', async () => {
  const place = await server.organization();
  const { route, checkpoints } = await addRoute(place);
  const elsewhere = await addRoute({ ...place, site: await place.addSite() });
  const [A, B, C] = checkpoints.map(({ id }) => id);
  const edit = (checkpoint_ids) => place.admin.outcome('editRoute', { id: route.id, checkpoint_ids });
  expect(await edit([])).toBe('400 invalid_input');
  expect(await edit([A, B, A])).toBe('422 checkpoint_repeated');
  expect(await edit([A, elsewhere.checkpoints[0].id])).toBe('422 checkpoint_elsewhere');
  expect(await place.admin.call('getRoute', { id: route.id })).toEqual(route);
  expect(await place.admin.call('editRoute', { id: route.id, checkpoint_ids: [C, A] })).toMatchObject({
    version: 2,
    checkpoints: [{ name: 'C' }, { name: 'A' }],
  });
});

test('times are kept once and in order, and changing them makes no new version', async () => {
  const place = await server.organization();
  const { route } = await addRoute(place);
  const edited = await place.admin.call('editRoute', { id: route.id, times: ['22:00', '02:00', '22:00'] });
  expect(edited).toEqual({ ...route, times: ['02:00', '22:00'] });
});

test('a checkpoint is archived only off every route in use, and a route restored only without it', async () => {
  const { admin, site } = await server.organization();
  const { route, checkpoints } = await addRoute({ admin, site });
  const archive = () => admin.outcome('editCheckpoint', { id: checkpoints[0].id, archived: true });
  expect(await archive()).toBe('409 checkpoint_in_use');
  await admin.call('editRoute', { id: route.id, archived: true });
  expect(await archive()).toBe('200');
  expect((await admin.call('listCheckpoints')).items).toMatchObject([{ name: 'B' }, { name: 'C' }]);
  expect(await admin.outcome('editRoute', { id: route.id, archived: false })).toBe('409 checkpoint_archived');
});

test('a tag belongs to one checkpoint, and a new label revokes the old', async () => {
  const { admin, site } = await server.organization();
  const [A, B] = (await addRoute({ admin, site })).checkpoints;
  await admin.call('editCheckpoint', { id: A.id, nfc_uid: '04:0a:1b' });
  expect(await admin.outcome('editCheckpoint', { id: B.id, nfc_uid: '040A1B' })).toBe('409 tag_in_use');
  const { qr_value } = await admin.call('replaceCheckpointLabel', { id: A.id });
  expect(await admin.call('resolveTag', { method: 'qr', value: qr_value })).toMatchObject({ id: A.id });
  expect(await admin.outcome('resolveTag', { method: 'qr', value: A.qr_value })).toBe('404 not_registered');
});
