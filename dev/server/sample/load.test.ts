import { faultStage } from '@keyround/core/incidents/thread';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Actor } from '../actor';
import { scratchDatabase } from '../databases';
import { startStage } from '../stage';
import { loadSample } from './load';
import { SAMPLE_PASSWORD, sampleLogin } from './organization';

const LOADED_AT = '2027-03-17T10:40:00.000Z';

async function expectWaitingFor(guard) {
  expect((await guard.call('getMyIncidents')).items.map(faultStage)).toEqual(
    expect.arrayContaining(['being_fixed', 'to_check', 'not_fixed']),
  );
  const { notes, happenings } = await guard.call('getMyHandover');
  expect(notes).toContainEqual(expect.objectContaining({ kind: 'standing', read: true }));
  expect(notes).toContainEqual(expect.objectContaining({ kind: 'handover', read: false }));
  expect(happenings).not.toEqual([]);
}

test('the sample organization loads, with a login for each role', { timeout: 300_000 }, async () => {
  const database = await scratchDatabase(process.env.TEMPLATE_DATABASE);
  const environment = {
    DATABASE_URL: database.url,
    FILES_DIR: await mkdtemp(join(tmpdir(), 'keyround-files-')),
  };
  onTestFinished(() => Promise.all([database.drop(), rm(environment.FILES_DIR, { recursive: true })]));
  await loadSample(environment, LOADED_AT);

  const stage = await startStage(LOADED_AT, environment);
  onTestFinished(stage.stop);
  for (const role of ['admin', 'supervisor', 'technician', 'guard', 'occupant']) {
    const tokens = await stage.visitor.call('signIn', {
      email: sampleLogin(role),
      password: SAMPLE_PASSWORD,
    });
    const person = new Actor(stage.url, tokens);
    expect(await person.call('getMe')).toMatchObject({ role });
    if (role === 'guard') await expectWaitingFor(person);
  }
});
