import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();
const annex = { name: 'Annex', lat: 40.1, lng: -74.1, radius_m: 80 };

test('a site takes the organization’s time zone unless it names its own', async () => {
  const { admin } = await server.organization({ timezone: 'Europe/Madrid' });
  expect(await admin.call('createSite', annex)).toMatchObject({
    ...annex,
    timezone: 'Europe/Madrid',
    selfie_required: false,
  });
  for (const timezone of ['UTC', 'Asia/Calcutta', 'Asia/Kolkata']) {
    expect(await admin.call('createSite', { ...annex, timezone })).toMatchObject({ timezone });
  }
});

test('each bad field gets its own message, in the reader’s language', async () => {
  const { admin } = await server.organization();
  const bad = { name: '  ', lat: 91, radius_m: 19, timezone: '+02:00', address_note: 'a\0b' };
  const { status, body } = await admin.send('createSite', bad);
  expect(status).toBe(400);
  expect(body.error.fields).toEqual({
    name: 'This is required.',
    lat: 'Enter 90 or less.',
    lng: 'This is required.',
    radius_m: 'Enter 20 or more.',
    timezone: 'Choose a time zone such as Europe/Madrid.',
    address_note: 'This holds characters that cannot be stored.',
  });
  const spanish = await admin.send('createSite', bad, { headers: { 'accept-language': 'fr, es-MX;q=0.8' } });
  expect(spanish.body.error.fields.radius_m).toBe('Escribe 20 o más.');
});

test('an edit changes only the fields that it names', async () => {
  const { admin, site } = await server.organization({ selfie_required: true, address_note: 'Gate 2' });
  expect(await admin.call('editSite', { id: site.id, radius_m: 2000 })).toEqual({ ...site, radius_m: 2000 });
  expect(await admin.call('editSite', { id: site.id })).toEqual({ ...site, radius_m: 2000 });
});

test('an archived site leaves the list and can still be read', async () => {
  const { admin, site } = await server.organization();
  await admin.call('editSite', { id: site.id, archived: true });
  expect((await admin.call('listSites')).items).toEqual([]);
  expect((await admin.call('listSites', { archived: true })).items).toMatchObject([{ id: site.id }]);
  expect(await admin.call('getSite', { id: site.id })).toMatchObject({ archived: true });
});

test('the list is sorted and searched without case or accents, and paged without gaps', async () => {
  const { admin, addSite } = await server.organization();
  for (const name of ['zeta', 'Ático', 'Ático', '100% Dock', 'beta']) await addSite({ name });
  const names = [];
  let cursor;
  do {
    const page = await admin.call('listSites', { limit: 2, cursor });
    names.push(...page.items.map((site) => site.name));
    cursor = page.next_cursor;
  } while (cursor);
  expect(names).toEqual(['100% Dock', 'Ático', 'Ático', 'beta', 'Harbour Tower', 'zeta']);
  expect((await admin.call('listSites', { q: 'ATIC' })).items).toHaveLength(2);
  expect((await admin.call('listSites', { q: '%' })).items).toMatchObject([{ name: '100% Dock' }]);
  for (const bad of ['nonsense', btoa('["a"]'), btoa('["a","not an id"]')]) {
    expect(await admin.outcome('listSites', { cursor: bad })).toBe('400 bad_cursor');
  }
});
