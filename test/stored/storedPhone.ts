import { connectApi } from '@keyround/app/src/infrastructure/httpApi';
import * as features from '@keyround/app/src/outbox/offlineFeatures';
import { openSession } from '@keyround/app/src/session/openSession';
import { Problem } from '@keyround/core/problems/problem';
import { setMaxListeners } from 'node:events';
import { vi } from 'vitest';

// Only a remedy's button navigates, and the navigator cannot load without a screen.
vi.mock('@keyround/app/src/routes/navigate', () => ({}));

// Each kept read listens for the session's end, and Node warns of a leak at eleven.
setMaxListeners(50);

/** What the phone stores is keyed by its server's address, so this stays the same from run to run. */
export const SERVER_NAME = 'https://keyround.example.com';
export const { kindOf } = features;

const noSignal = () => Promise.reject(new Problem('unreachable'));

/** The app's real session on a phone in memory. Without a `url` the phone has no signal. */
export function openPhone(phone, me, { url, clock }) {
  const api = url
    ? connectApi({ serverUrl: url, clock, language: () => 'en' })
    : { call: noSignal, readIfChanged: noSignal };
  const { device } = phone.launch();
  const photos = { ...device.photos, asPart: async (base64) => new Blob([Buffer.from(base64, 'base64')]) };
  return openSession(me, {
    device: { ...device, clock, photos },
    publicApi: { ...api, serverUrl: SERVER_NAME },
    features,
    onEnded: () => {},
  });
}
