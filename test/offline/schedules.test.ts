import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { byDepth } from '../support/depth';
import { answering, fates, pass, scanOf, stalls, startShift, useFakeTime } from './shift';

useFakeTime();

const PHOTO = 'file:///photo.jpg';
const MOST_EVENTS = 30;
const LONGER_THAN_ANY_RETRY_MS = 90_000;
const LONGER_THAN_ANY_UPLOAD_MS = 130_000;
const LONGER_THAN_A_HEAD_START_MS = 4000;
const WAITING_FOR_UPLOADS = ['addIncidentPhoto', 'recordAttendance'];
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
  /** Of the first uploads. Half of the schedules have none that stalls. */
  uploadStalls: fc.oneof(
    fc.constant([]),
    fc.array(fc.constantFrom(...Object.keys(stalls)), { minLength: 1, maxLength: 4 }),
  ),
  events: fc.array(
    fc.oneof(
      event(3, 'punch', { withSelfie: fc.nat(3).map(Boolean) }),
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

async function play({ tabCount, requestFates, uploadStalls, events }) {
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
  let comingStalls = [...uploadStalls];
  /** Check-ins whose selfie had its turn and could not use it. Only these and later punches may be overtaken. */
  const delayed = new Set();
  link.fateOf = (name, input, options) => {
    const fate = (options?.file && stalls[comingStalls.shift()]) || fates[comingFates.shift() ?? 'arrives'];
    if (fate !== fates.arrives && fate !== fates.slow) {
      const concerns = ({ id }) => id === input?.client_id || name === 'refreshTokens';
      made.filter((write) => write.isSelfie && concerns(write)).forEach(({ id }) => delayed.add(id));
    }
    return (deliver) => fate(toRefuse.has(input?.client_id) ? answering('forbidden') : deliver);
  };

  const lastTicked = (name) => made.findLast((write) => write.ticked && write.name === name)?.id;

  async function record(app, name, fields, { refused = false, photo = undefined }) {
    const write = { name, id: app.device.newId(), at: new Date().toISOString(), needs: fields.id, refused };
    write.isSelfie = name === 'recordAttendance' && photo !== undefined;
    made.push(write);
    if (refused) toRefuse.add(write.id);
    const saving = app.queue(name, { ...fields, client_id: write.id }, photo).then(
      () => (write.ticked = true),
      (error) => (write.failure = error.code),
    );
    await Promise.race([saving, app.death]);
  }

  /** Checks out if the last punch that reached the disk was a check-in, as the app would, and otherwise in. */
  function punch(app, { withSelfie }) {
    const wasStored = ({ id }) =>
      [...disk.values.keys()].some((key) => key.endsWith(`item/${id}`)) ||
      link.answered.some(({ input }) => input?.client_id === id);
    const punches = made.filter((write) => write.name === 'recordAttendance' && wasStored(write));
    return punches.length % 2 === 1
      ? record(app, 'recordAttendance', shift.attendance('out', { check_in_id: punches.at(-1).id }), {})
      : record(app, 'recordAttendance', shift.attendance('in'), withSelfie ? { photo: PHOTO } : {});
  }

  const retryParked = (app) => app.unsent().forEach((item) => void app.outbox.retry(item).catch(() => {}));
  const actions = {
    punch,
    start: (app, how) => record(app, 'startRun', { route_id: shift.route.id }, how),
    scan: (app, how, run = lastTicked('startRun')) =>
      run && record(app, 'scanCheckpoint', scanOf(run, unscanned.shift()), how),
    incident: (app, how) => record(app, 'reportIncident', shift.incident(), how),
    photo: (app, how, id = lastTicked('reportIncident')) =>
      id && record(app, 'addIncidentPhoto', { id }, { ...how, photo: PHOTO }),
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

  // The signal returns, at first too weak for any upload.
  comingFates.length = failingWrites = 0;
  tabs.forEach((app) => app.kill());
  await pass(LONGER_THAN_ANY_UPLOAD_MS);
  comingStalls = uploadStalls.length > 0 ? ['neverArrives', 'neverArrives'] : [];
  const app = await shift.open();
  void app.outbox.send();
  await pass(LONGER_THAN_A_HEAD_START_MS);
  const leftBehind = app.unsent().map(({ id }) => made.find((write) => write.id === id));
  expect(
    leftBehind.filter((write) => !WAITING_FOR_UPLOADS.includes(write.name) && !wasHeldUp(write, made)),
    'held up by a photo',
  ).toEqual([]);

  // Then it is good, and whatever caused a refusal is put right.
  comingStalls = [];
  await pass(LONGER_THAN_ANY_UPLOAD_MS);
  const parked = app.unsent().filter((item) => item.refusal);
  expect(parked.filter(({ id }) => !toRefuse.has(id))).toEqual([]);
  toRefuse.clear();
  retryParked(app);
  await pass(LONGER_THAN_ANY_RETRY_MS);
  vi.clearAllTimers();
  return { shift, app, made, delayed };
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

const SCHEDULES = byDepth({ quick: 250, thorough: 1000 });

test(`through ${SCHEDULES} schedules of failures, nothing is lost, doubled or sent out of order`, async () => {
  let ticks = 0;
  let overtakes = 0;
  const property = fc.asyncProperty(schedule, async (plan) => {
    const { shift, app, made, delayed } = await play(plan);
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
    const { items: punches } = await shift.onServer('listAttendance');
    const stored = [
      ...runs.map(({ id, started_at }) => `${id} ${started_at}`),
      ...[...runs.flatMap(({ scans }) => scans), ...incidents, ...punches].map(({ id, at }) => `${id} ${at}`),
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
    const cameInOrder = (writes) =>
      writes
        .map(({ id }) => arrivals.indexOf(id))
        .filter((place) => place >= 0)
        .every((place, index, places) => index === 0 || places[index - 1] < place);
    const records = made.filter((write) => !IN_OTHER_LANES.includes(write.name) && !wasHeldUp(write, made));
    const mayBeOvertaken = ({ name }, index) =>
      name === 'recordAttendance' && records.slice(0, index + 1).some(({ id }) => delayed.has(id));
    expect(
      cameInOrder(records.filter((write, index) => !mayBeOvertaken(write, index))),
      'records in order',
    ).toBe(true);
    expect(cameInOrder(records.filter(({ name }) => name === 'recordAttendance')), 'punches in order').toBe(
      true,
    );
    if (!cameInOrder(records)) overtakes += 1;
  });
  await fc.assert(property, { numRuns: SCHEDULES });
  expect(ticks).toBeGreaterThan(3 * SCHEDULES);
  expect(overtakes).toBeGreaterThan(SCHEDULES / 10);
}, 120_000);
