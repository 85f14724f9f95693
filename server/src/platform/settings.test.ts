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
