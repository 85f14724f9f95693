import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

const complete = {
  DATABASE_URL: 'postgres://localhost/keyround',
  PUBLIC_URL: 'https://keyround.example.com/',
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Keyround <keyround@example.com>',
  FILES_DIR: 'files',
};

test.each(Object.keys(complete))('%s is named when it is missing', (name) => {
  expect(() => readSettings({ [name]: '' })).toThrow(`${name} is missing`);
});

test('the public address is https or on loopback', () => {
  expect(readSettings(complete).PUBLIC_URL).toBe('https://keyround.example.com');
  expect(readSettings({ ...complete, PUBLIC_URL: 'http://localhost:3000' }).PUBLIC_URL).toBe(
    'http://localhost:3000',
  );
  expect(() => readSettings({ ...complete, PUBLIC_URL: 'http://keyround.example.com' })).toThrow(
    'PUBLIC_URL must be https',
  );
  expect(() => readSettings({ ...complete, PUBLIC_URL: 'keyround' })).toThrow(
    'PUBLIC_URL must be an address',
  );
});

test('a short secret is refused', () => {
  expect(() => readSettings({ ...complete, TOKEN_SECRET: 'x'.repeat(31) })).toThrow('at least 32 characters');
});

test('files go in a folder or a bucket, and what a bucket lacks is named', () => {
  const half = { ...complete, S3_ENDPOINT: 'https://s3.example.com', S3_BUCKET: 'photos' };
  expect(() => readSettings(half)).toThrow('FILES_DIR cannot be set together with S3_BUCKET');
  expect(() => readSettings(half)).toThrow(/S3_ACCESS_KEY_ID is missing\s+S3_SECRET_ACCESS_KEY is missing/);
  const whole = { ...half, FILES_DIR: '', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };
  expect(readSettings(whole)).toMatchObject({ S3_BUCKET: 'photos', S3_REGION: 'us-east-1' });
});

test('proxies are trusted by address, and never all of them', () => {
  const trusted = (TRUST_PROXY) => readSettings({ ...complete, TRUST_PROXY }).TRUST_PROXY;
  expect(trusted('loopback, 10.0.0.0/24')).toEqual(['loopback', '10.0.0.0/24']);
  for (const all of ['true', '0.0.0.0/0']) expect(() => trusted(all)).toThrow('TRUST_PROXY must list');
});

test('the operator’s page has a row for every setting', async () => {
  const read = (path) => readFile(new URL(path, import.meta.url), 'utf8');
  const [source, page] = await Promise.all([read('settings.ts'), read('../../../docs/operating.md')]);
  const names = source.match(/(?<=[{\n] +)[A-Z][A-Z\d_]+(?=:)/g);
  expect(names).toContain('FILES_DIR');
  expect(names.filter((name) => !page.includes(`| \`${name}\``))).toEqual([]);
});
