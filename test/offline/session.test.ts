import { beforeEach, describe, expect, test } from 'vitest';
import { fates, pass, replyAfter, startShift, useFakeTime } from './shift';

useFakeTime();

let shift, app, link, disk;

beforeEach(async () => {
  shift = startShift();
  ({ link, disk } = shift);
  app = await shift.signIn();
  await Promise.all([app.fetch('getMyPatrols'), app.fetch('getMyIncidents')]);
  await pass();
});

const tenCalls = (...tabs) =>
  Promise.allSettled(Array.from({ length: 10 }, (_, n) => tabs[n % tabs.length].api.call('getMe', {})));
const statusesOf = async (calls) => [...new Set((await calls).map(({ status }) => status))];
const kindsOnDisk = () => [...new Set([...disk.values.keys()].map((key) => key.split('/')[0]))].sort();
const refreshIs = (fate) => (link.fateOf = (name) => (name === 'refreshTokens' ? fate : fates.arrives));

describe('an expired token', () => {
  beforeEach(() => void shift.server.expireAccessTokens());

  test('ten 401s at once cause one refresh, across two tabs too', async () => {
    expect(await statusesOf(tenCalls(app, await shift.open()))).toEqual(['fulfilled']);
    expect(shift.triesOf('refreshTokens')).toHaveLength(1);
  });

  test('a 401 that arrives after the refresh causes no second one', async () => {
    let delayMs = 0;
    link.fateOf = (name) => (name === 'getMe' ? replyAfter((delayMs += 100)) : fates.arrives);
    const calls = tenCalls(app);
    await pass(5000);
    expect(await statusesOf(calls)).toEqual(['fulfilled']);
    expect(shift.triesOf('refreshTokens')).toHaveLength(1);
  });

  test.each(['timesOut', 'replyLost', 'unavailable', 'throttled'])(
    'a refresh that fails (%s) is tried once and signs nobody out',
    async (fate) => {
      refreshIs((deliver) => fates.slow(() => fates[fate](deliver)));
      const calls = tenCalls(app);
      await pass(21_000);
      expect(await statusesOf(calls)).toEqual(['rejected']);
      expect(shift.triesOf('refreshTokens')).toHaveLength(1);
      refreshIs(fates.arrives);
      expect(await statusesOf(tenCalls(app))).toEqual(['fulfilled']);
      expect(app.onEnded).not.toHaveBeenCalled();
    },
  );

  test.each(['this tab', 'another tab'])(
    'an SOS does not wait for a refresh that hangs in %s',
    async (where) => {
      const sender = where === 'this tab' ? app : await shift.open();
      refreshIs(replyAfter(19_000));
      const calls = tenCalls(app);
      await pass();
      refreshIs(fates.arrives);
      await sender.queue('raiseAlert', {});
      await pass();
      expect(link.answered.filter(({ reply }) => reply?.status === 'active')).toHaveLength(1);

      await pass(19_000);
      expect(await statusesOf(calls)).toEqual(['fulfilled']);
      for (const next of [sender, app, await shift.open()]) {
        shift.server.expireAccessTokens();
        expect(await statusesOf(tenCalls(next))).toEqual(['fulfilled']);
      }
    },
  );

  test('hours on a full disk and a restart sign nobody out', async () => {
    disk.isFull = () => true;
    for (let refreshes = 0; refreshes < 3; refreshes++) {
      await app.api.call('getMe', {});
      shift.server.expireAccessTokens();
    }
    app.kill();
    expect(await statusesOf(tenCalls(await shift.open()))).toEqual(['fulfilled']);
  });

  test('the app opens offline, with what it kept, and takes writes', async () => {
    app.kill();
    link.fateOf = () => fates.lost;
    const reopened = await shift.open();
    await reopened.queue('startRun', { route_id: shift.route.id });
    await pass(600_000);
    expect(reopened.shownRuns()).toMatchObject([{ status: 'in_progress' }]);
    expect(reopened.onEnded).not.toHaveBeenCalled();
  });

  test('a sign-out during the refresh leaves no token behind', async () => {
    refreshIs(replyAfter(1000));
    const calls = tenCalls(app);
    await pass();
    await app.signOut();
    await pass(1000);
    expect([await statusesOf(calls), disk.secrets.size]).toEqual([['rejected'], 0]);
  });
});

describe('the end of a session', () => {
  test('a refused refresh signs out once, keeping unsent items and nothing else', async () => {
    shift.guard.deactivate();
    await Promise.all([app.queue('reportIncident', shift.incident()), tenCalls(app)]);
    await pass(600_000);
    expect(app.onEnded.mock.calls).toEqual([[{ byForce: true }]]);
    expect([kindsOnDisk(), disk.secrets.size]).toEqual([['outbox'], 0]);
  });

  test('a sign-out in mid-send caches no late reply, and the rest goes at the next sign-in', async () => {
    link.fateOf = (name) => (name === 'signOut' ? fates.lost : replyAfter(1000));
    await app.queue('startRun', { route_id: shift.route.id });
    await app.queue('reportIncident', shift.incident());
    app.fetch('getMyIncidents').catch(() => {});
    await pass(500);
    await app.signOut();
    await pass(600_000);
    expect([kindsOnDisk(), shift.triesOf('reportIncident')]).toEqual([['outbox'], []]);
    await expect(app.api.call('getMe', {})).rejects.toThrow('unauthenticated');

    link.fateOf = () => fates.arrives;
    await (await shift.signIn()).outbox.send();
    expect((await shift.onServer('getMyPatrols')).runs).toHaveLength(1);
    expect((await shift.onServer('getMyIncidents')).items).toHaveLength(1);
  });

  test.each([
    ['another person', () => shift.signIn(shift.server.addPerson('guard'))],
    ['the same id on another server', () => shift.signIn(shift.guard, 'https://other.example')],
  ])(
    '%s sees and sends nothing of the first, even after a sign-out that was cut short',
    async (_, signIn) => {
      link.fateOf = () => fates.lost;
      await app.queue('reportIncident', shift.incident());
      app.kill();
      link.fateOf = () => fates.arrives;
      const next = await signIn();
      await next.outbox.send();
      await pass(600_000);
      expect([next.unsent(), next.cache.kept('getMyPatrols'), kindsOnDisk()]).toEqual([
        [],
        undefined,
        ['outbox'],
      ]);
      expect(link.answered.filter(({ name }) => name === 'reportIncident')).toEqual([]);
    },
  );

  test('the next person does not wait behind a request of the first that hangs', async () => {
    link.fateOf = (name) => (name === 'signOut' ? fates.lost : fates.timesOut);
    await app.queue('raiseAlert', {});
    await pass();
    await app.signOut();
    link.fateOf = () => fates.arrives;
    const colleague = shift.server.addPerson('guard');
    await (await shift.signIn(colleague)).queue('raiseAlert', {});
    await pass();
    expect(link.answered.at(-1).reply).toMatchObject({ user_id: colleague.user.id });
  });
});
