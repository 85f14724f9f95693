import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();

async function post(body, type = 'application/json') {
  const response = await fetch(`${server.url}/api/v1/auth/magic-link`, {
    method: 'POST',
    body,
    headers: { 'content-type': type },
  });
  return `${response.status} ${(await response.json()).error.code}`;
}

test('a body that cannot be read gets an error from the catalogue', async () => {
  expect(await post('{"email":')).toBe('400 malformed');
  expect(await post('[]')).toBe('400 malformed');
  expect(await post('<a/>', 'text/xml')).toBe('400 malformed');
  expect(await post('')).toBe('400 invalid_input');
  expect(await post(JSON.stringify({ email: 'a'.repeat(300_000) }))).toBe('413 too_large');
});

test('an unknown path and a malformed id are not found', async () => {
  const { admin } = await server.organization();
  expect(await admin.outcome('getSite', { id: 'abc' })).toBe('404 not_found');
  const response = await fetch(`${server.url}/api/v1/nothing`);
  expect([response.status, (await response.json()).error.code]).toEqual([404, 'not_found']);
});

test('the health check answers while the database does', async () => {
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
});

test('the OpenAPI document describes the contract', async () => {
  const { paths } = await (await fetch(`${server.url}/api/v1/openapi.json`)).json();
  const { schema } = paths['/sites'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['name', 'lat', 'lng', 'radius_m']);
  expect(schema.properties).toMatchObject({
    radius_m: { minimum: 20, maximum: 2000 },
    client_id: { format: 'uuid' },
  });
  expect(paths['/sites'].get.parameters).toContainEqual(
    expect.objectContaining({ name: 'limit', required: false }),
  );
  expect(paths['/sites/{id}'].patch.description).toBe('Roles: admin.');
});

test('null leaves an optional field of a create out, but is no value for a required one or in an edit', async () => {
  const { admin } = await server.organization();
  const fields = { name: 'Depot', lat: 40, lng: -74, radius_m: 50, selfie_required: null, timezone: null };
  const site = await admin.call('createSite', { ...fields, client_id: null });
  expect(site).toMatchObject({ selfie_required: false, timezone: 'America/New_York' });
  expect(await admin.outcome('createSite', { ...fields, lat: null })).toBe('400 invalid_input');
  expect(await admin.outcome('editSite', { id: site.id, timezone: null })).toBe('400 invalid_input');
});
