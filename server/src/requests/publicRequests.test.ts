import { usualCategories } from '@keyround/core/requests/categories';
import { addAsset } from '@keyround/test/support/assets';
import { addCheckpoint } from '@keyround/test/support/patrols';
import { staffedWith } from '@keyround/test/support/people';
import { addPhoto, photoFile } from '@keyround/test/support/photos';
import { issuePoster, resolveRequest, sendRequest } from '@keyround/test/support/requests';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const server = await serverForFile();
const { visitor } = server;
const building = () => staffedWith(server, 'supervisor', 'technician');
const words = { location: 'Lobby', description: 'The door slams' };
const send = (code, fields = {}) => visitor.call('submitPublicRequest', { code, ...words, ...fields });

async function expectClosed(code) {
  expect(await visitor.outcome('getPublicPlace', { code })).toBe('404 not_found');
  expect(await visitor.outcome('submitPublicRequest', { code, ...words })).toBe('404 not_found');
}

test('a poster is off until issued, shows only a name, and is dead for good once revoked', async () => {
  const organization = await building();
  const { admin, site } = organization;
  const asset = await addAsset(organization, { barcode: '5012345678900' });
  expect((await admin.call('getPoster', { id: site.id })).url).toBeNull();
  await expectClosed(asset.qr_value);

  const code = await issuePoster(organization);
  expect(await issuePoster(organization)).toBe(code);
  expect(await visitor.call('getPublicPlace', { code })).toEqual({
    kind: 'site',
    name: 'Harbour Tower',
    categories: usualCategories,
  });
  expect(await visitor.call('getPublicPlace', { code: asset.qr_value })).toEqual({
    kind: 'asset',
    name: 'Booster pump',
    categories: usualCategories,
  });
  await expectClosed(asset.barcode);
  await expectClosed((await addAsset({ admin, site: await organization.addSite() })).qr_value);
  await expectClosed((await addCheckpoint({ admin, site })).qr_value);

  const { token } = await send(code);
  await admin.call('revokePoster', { id: site.id });
  await expectClosed(asset.qr_value);
  expect(await issuePoster(organization)).not.toBe(code);
  await expectClosed(code);
  expect(await visitor.outcome('getPublicRequest', { token })).toBe('200');
});

test('the private link follows and rates its one request, and names nobody', async () => {
  const organization = await building();
  const { supervisor, site } = organization;
  await issuePoster(organization);
  const asset = await addAsset(organization);
  const { token } = await send(asset.qr_value, { contact_name: 'Robin', email: 'stranger@example.com' });
  const [request] = (await supervisor.call('listRequests')).items;
  expect(request).toMatchObject({
    channel: 'poster',
    requester_id: null,
    asset_id: asset.id,
    contact_name: 'Robin',
  });
  expect(await visitor.outcome('ratePublicRequest', { token, rating: 5 })).toBe('409 not_resolved');

  const [upload, file] = [{ token, client_id: randomUUID() }, await photoFile()];
  const reply = { token, client_id: randomUUID(), note: 'Worse in wind' };
  for (let attempt = 0; attempt < 2; attempt++) {
    await visitor.call('addPublicRequestPhoto', upload, { file });
    await visitor.call('replyToPublicRequest', reply);
  }
  await resolveRequest(organization, request);
  const rated = await visitor.call('ratePublicRequest', { token, rating: 4 });
  expect(rated).toMatchObject({ status: 'resolved', rating: 4, photos: [{ id: upload.client_id }] });
  expect(rated.steps.map(({ kind }) => kind)).toEqual([
    'received',
    'requester_reply',
    'accepted',
    'in_progress',
    'resolved',
  ]);
  expect(JSON.stringify(rated)).not.toMatch(new RegExp(`Test |washer|${organization.id}|${request.id}`));
  expect((await fetch(server.url + rated.photos[0].url)).headers.get('content-type')).toBe('image/jpeg');

  const other = await addPhoto(supervisor, 'addRequestPhoto', await sendRequest(supervisor, site));
  expect(await visitor.outcome('getPublicRequestPhoto', { token, photo_id: other.id })).toBe('404 not_found');
  expect(await visitor.outcome('getPublicRequest', { token: request.id })).toBe('404 not_found');
  await server.jobsDone();
  expect(server.mailbox.mails.map(({ to }) => to)).not.toContain('stranger@example.com');
});

test('a form sent again gets the same link and makes no second request, even if it was edited', async () => {
  const organization = await building();
  const code = await issuePoster(organization);
  const client_id = randomUUID();
  const [first, twin] = await Promise.all([send(code, { client_id }), send(code, { client_id })]);
  expect(twin).toEqual(first);
  expect(await send(code, { client_id, location: 'Back door' })).toEqual(first);
  const { items } = await organization.admin.call('listRequests');
  expect(items).toMatchObject([{ location: 'Back door' }]);
  expect(await send(code, { client_id: items[0].id })).not.toEqual(first);
});

test('a visitor chooses among the organization’s categories, and any other is Other', async () => {
  const organization = await server.organization();
  const code = await issuePoster(organization);
  await organization.admin.call('setRequestCategories', { names: ['Lifts', 'Cleaning'] });
  expect((await visitor.call('getPublicPlace', { code })).categories).toEqual(['Lifts', 'Cleaning']);
  const filedUnder = async (category) =>
    (await visitor.call('getPublicRequest', await send(code, { category }))).category;
  expect(await Promise.all(['Lifts', 'Made up', undefined].map(filedUnder))).toEqual([
    'Lifts',
    'Other',
    'Other',
  ]);
});

test('one address sends 20 requests an hour to a site', async () => {
  const code = await issuePoster(await server.organization());
  for (let sent = 0; sent < 20; sent++) await send(code);
  expect(await visitor.outcome('submitPublicRequest', { code, ...words })).toBe('429 too_many_requests');
  server.clock.set('2027-01-12T15:00:01.000Z');
  expect(await visitor.outcome('submitPublicRequest', { code, ...words })).toBe('201');
});

test('an occupant who scans a label at their own site sends the request from their account', async () => {
  const organization = await staffedWith(server, 'occupant');
  const { occupant, site } = organization;
  const { id, qr_value } = await addAsset(organization);
  expect(await occupant.call('getOwnPlace', { code: qr_value })).toEqual({
    kind: 'asset',
    name: 'Booster pump',
    site_id: site.id,
  });
  expect(await sendRequest(occupant, site, { label: qr_value })).toMatchObject({
    asset_id: id,
    requester_id: occupant.id,
  });
  const foreign = await addAsset(await server.organization());
  expect((await sendRequest(occupant, site, { label: foreign.qr_value })).asset_id).toBeNull();
});

test('the private link corrects or withdraws its request, until triage', async () => {
  const organization = await building();
  const { supervisor } = organization;
  const code = await issuePoster(organization);
  const [mistyped, needless] = [await send(code), await send(code)];
  await visitor.call('editPublicRequest', { ...mistyped, location: 'Side door', status: 'resolved' });
  for (let attempt = 0; attempt < 2; attempt++)
    expect((await visitor.call('withdrawPublicRequest', needless)).status).toBe('withdrawn');
  const { items } = await supervisor.call('listRequests', { status: 'submitted' });
  expect(items).toMatchObject([{ location: 'Side door', description: 'The door slams' }]);

  await supervisor.call('convertRequest', { id: items[0].id });
  expect(await visitor.outcome('editPublicRequest', { ...mistyped, ...words })).toBe('409 already_triaged');
  expect(await visitor.outcome('withdrawPublicRequest', mistyped)).toBe('409 already_triaged');
});
