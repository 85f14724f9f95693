import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { answering, fates, pass, scanOf, startShift, useFakeTime } from './shift';

useFakeTime();

const MOST_EVENTS = 30;
const LONGER_THAN_ANY_RETRY_MS = 90_000;
const IN_OTHER_LANES = ['addIncidentPhoto', 'raiseAlert'];

const event = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), tab: fc.nat(1), ...fields }),
});
const refused = fc.nat(5).map((roll) => roll === 5);
const schedule = fc.record({
  tabCount: fc.constantFrom(1, 2),
  requestFates: fc.array(fc.constantFrom('arrives', 'arrives', 'slow', ...Object.keys(fates)), {
    maxLength: 40,
    size: 'max',
  }),
  events: fc.array(
    fc.oneof(
      event(2, 'start', { refused }),
      event(5, 'scan', { refused }),
      event(3, 'incident', { refused }),
      event(3, 'photo', { refused }),
      event(1, 'sos'),
      event(3, 'wait', { ms: fc.constantFrom(1, 300, 5000, 60_000) }),
      event(3, 'kill', { steps: fc.nat(60) }),
      event(1, 'expireToken'),
      event(1, 'fillDisk', { writes: fc.nat(4) }),
      event(1, 'retry'),
    ),
    { maxLength: MOST_EVENTS, size: 'max' },
  ),
});

async function play({ tabCount, requestFates, events }) {
  const shift = startShift({
    names: events.filter(({ type }) => type === 'scan').map((_, n) => `Door ${n}`),
  });
  const { link, disk } = shift;
  const tabs = [await shift.signIn()];
  await tabs[0].fetch('getMyPatrols');
  if (tabCount === 2) tabs.push(await shift.open());

  const made = [];
  const toRefuse = new Set();
  const unscanned = [...shift.checkpoints];
  const comingFates = [...requestFates];
  let failingWrites = 0;
  disk.isFull = () => failingWrites-- > 0;
  link.fateOf = (_, input) => (deliver) =>
    fates[comingFates.shift() ?? 'arrives'](
      toRefuse.has(input?.client_id) ? answering('forbidden') : deliver,
    );

  const lastTicked = (name) => made.findLast((write) => write.ticked && write.name === name)?.id;

  async function record(app, name, fields, { refused = false, photo = undefined }) {
    const write = { name, id: app.device.newId(), at: new Date().toISOString(), needs: fields.id, refused };
    made.push(write);
    if (refused) toRefuse.add(write.id);
    const saving = app.queue(name, { ...fields, client_id: write.id }, photo).then(
      () => (write.ticked = true),
      (error) => (write.failure = error.code),
    );
    await Promise.race([saving, app.death]);
  }

  const retryParked = (app) => app.unsent().forEach((item) => void app.outbox.retry(item).catch(() => {}));
  const actions = {
    start: (app, how) => record(app, 'startRun', { route_id: shift.route.id }, how),
    scan: (app, how, run = lastTicked('startRun')) =>
      run && record(app, 'scanCheckpoint', scanOf(run, unscanned.shift()), how),
    incident: (app, how) => record(app, 'reportIncident', shift.incident(), how),
    photo: (app, how, id = lastTicked('reportIncident')) =>
      id && record(app, 'addIncidentPhoto', { id }, { ...how, photo: 'file:///photo.jpg' }),
    // On a full disk an SOS lives in memory, which no kill spares.
    sos: (app) => failingWrites <= 0 && record(app, 'raiseAlert', {}, {}),
    wait: (_, { ms }) => pass(ms),
    kill: (app, { steps }) => app.killAfter(steps),
    expireToken: shift.server.expireAccessTokens,
    fillDisk: (_, { writes }) => (failingWrites = writes),
    retry: retryParked,
  };

  for (const { type, tab, ...how } of events) {
    await actions[type](tabs[tab % tabCount], how);
    await pass(2);
    for (const [index, app] of tabs.entries()) {
      if (!app.isDead()) continue;
      tabs[index] = await shift.open();
      if (!events.some((each) => each.type === 'fillDisk')) expectTicksShown(tabs[index], made);
      void tabs[index].outbox.send();
    }
  }

  // The signal returns, and whatever caused a refusal is put right.
  comingFates.length = failingWrites = 0;
  tabs.forEach((app) => app.kill());
  await pass(LONGER_THAN_ANY_RETRY_MS);
  const app = await shift.open();
  await app.outbox.send();
  // Photos follow their records.
  await pass();
  const parked = app.unsent().filter((item) => item.refusal);
  expect(parked.filter(({ id }) => !toRefuse.has(id))).toEqual([]);
  toRefuse.clear();
  retryParked(app);
  await pass(LONGER_THAN_ANY_RETRY_MS);
  vi.clearAllTimers();
  return { shift, app, made };
}

const wasHeldUp = (write, made) =>
  write.refused || made.some(({ id, refused }) => refused && id === write.needs);

/** A restart with no fetch still shows every scan that got its tick. */
function expectTicksShown(app, made) {
  const ticks = made.filter(
    (write) => write.name === 'scanCheckpoint' && write.ticked && !wasHeldUp(write, made),
  );
  const shown = app.shownRuns().flatMap(({ scans }) => scans.map(({ id }) => id));
  expect(shown).toEqual(expect.arrayContaining(ticks.map(({ id }) => id)));
}

test('through 1,000 schedules of failures, nothing is lost, doubled or sent out of order', async () => {
  let ticks = 0;
  const property = fc.asyncProperty(schedule, async (plan) => {
    const { shift, app, made } = await play(plan);
    const accepted = shift.link.answered.filter(({ reply, input }) => reply && input?.client_id);
    const arrivals = [...new Set(accepted.map(({ input }) => input.client_id))];
    ticks += made.filter(({ ticked }) => ticked).length;

    expect(app.unsent()).toEqual([]);
    expect([...shift.disk.photos.keys()]).toEqual([]);
    expect(
      made.filter(({ id, ticked }) => ticked && !arrivals.includes(id)),
      'lost',
    ).toEqual([]);
    expect(
      made.filter(({ id, failure }) => failure && arrivals.includes(id)),
      'sent with no tick',
    ).toEqual([]);

    const { runs } = await shift.onServer('getMyPatrols');
    const { items: incidents } = await shift.onServer('getMyIncidents');
    const stored = [
      ...runs.map(({ id, started_at }) => `${id} ${started_at}`),
      ...[...runs.flatMap(({ scans }) => scans), ...incidents].map(({ id, at }) => `${id} ${at}`),
      ...incidents.flatMap(({ photos }) => photos.map(({ id }) => id)),
    ];
    const expected = made
      .filter(({ id, name }) => arrivals.includes(id) && name !== 'raiseAlert')
      .map(({ id, name, at }) => (name === 'addIncidentPhoto' ? id : `${id} ${at}`));
    expect(stored.sort(), 'once, with its own time').toEqual(expected.sort());

    expect(
      shift.link.answered.filter(({ error }) => error && error.status !== 401),
      'sent too early',
    ).toEqual([]);
    const records = made
      .filter((write) => !IN_OTHER_LANES.includes(write.name) && !wasHeldUp(write, made))
      .map(({ id }) => id);
    expect(arrivals.filter((id) => records.includes(id))).toEqual(
      records.filter((id) => arrivals.includes(id)),
    );
  });
  await fc.assert(property, { numRuns: 1000 });
  expect(ticks).toBeGreaterThan(3000);
}, 120_000);
