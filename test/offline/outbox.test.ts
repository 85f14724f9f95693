import { accountKey } from '@keyround/app/src/session/accountStorage';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { answering, fates, pass, replyAfter, scanOf, stalls, startShift, useFakeTime } from './shift';

useFakeTime();

const PHOTO = 'file:///photo.jpg';
let shift, app, link, disk;

beforeEach(async () => {
  shift = startShift();
  ({ link, disk } = shift);
  app = await shift.signIn();
  await app.fetch('getMyPatrols');
});

const report = (description, from = app) => from.queue('reportIncident', shift.incident(description));
const reported = async () =>
  (await shift.onServer('getMyIncidents')).items.map(({ description }) => description).reverse();
const secondsOf = (name) => shift.triesOf(name).map(({ atMs }, _, [first]) => (atMs - first.atMs) / 1000);

describe('sending', () => {
  test.each(['lost', 'unavailable', 'throttled'])(
    'a request that is %s is retried with back-off, for ever',
    async (fate) => {
      link.fateOf = () => fates[fate];
      await report('Leak');
      await pass(200_000);
      expect(secondsOf('reportIncident')).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
      expect(app.unsent()).toMatchObject([{ title: 'Leak' }]);
    },
  );

  test('an item whose reply is lost stays, and is sent again unchanged', async () => {
    link.fateOf = () => fates.replyLost;
    await report('Leak');
    await pass();
    expect(app.unsent()).toHaveLength(1);
    link.fateOf = () => fates.arrives;
    await pass(1000);
    const [first, second] = shift.triesOf('reportIncident');
    expect(second.input).toEqual(first.input);
    expect([app.unsent(), await reported()]).toEqual([[], ['Leak']]);
  });

  test('a double tap stores one item, and other content under its id is a conflict', async () => {
    link.fateOf = () => fates.lost;
    const form = { ...shift.incident('Leak'), client_id: app.device.newId() };
    await Promise.all([app.queue('reportIncident', form), app.queue('reportIncident', form)]);
    await expect(app.queue('reportIncident', { ...form, severity: 'high' })).rejects.toThrow(
      'client_id_reused',
    );
    expect(app.unsent()).toMatchObject([{ input: { severity: 'low' } }]);
  });

  test('a write does not overtake one whose selfie is still being stored', async () => {
    await Promise.all([app.queue('recordAttendance', shift.attendance('in'), PHOTO), report('Leak')]);
    await pass();
    expect(link.tried.slice(1).map(({ name }) => name)).toEqual(['recordAttendance', 'reportIncident']);
  });

  test('a photo that will not go holds up no record', async () => {
    link.fateOf = (name) => (name === 'addIncidentPhoto' ? fates.timesOut : fates.arrives);
    await app.queue('addIncidentPhoto', { id: await report('Leak') }, PHOTO);
    await pass();
    await report('Smoke');
    await pass();
    expect(await reported()).toEqual(['Leak', 'Smoke']);
    expect(app.unsent()).toMatchObject([{ endpoint: 'addIncidentPhoto' }]);
  });

  test('two tabs show one outbox, and send each item once and in order', async () => {
    const otherTab = await shift.open();
    link.fateOf = () => fates.lost;
    for (const [index, tab] of [app, otherTab, otherTab, app].entries()) {
      await report(`No. ${index}`, tab);
      // Time passes, but no word of the item reaches the other tab.
      vi.setSystemTime(Date.now() + 1);
    }
    await pass(10);
    expect(otherTab.unsent()).toEqual(app.unsent());
    link.fateOf = () => fates.slow;
    link.tried.length = 0;
    await pass(60_000);
    expect(shift.triesOf('reportIncident').map(({ input }) => input.description)).toEqual([
      'No. 0',
      'No. 1',
      'No. 2',
      'No. 3',
    ]);
    expect([app.unsent(), otherTab.unsent()]).toEqual([[], []]);
  });
});

describe('a check-in with a selfie', () => {
  const arrived = () =>
    link.answered.flatMap(({ input, reply }) => (reply && (input?.type ?? input?.description)) || []);
  const uploadsAre = (fate) => (link.fateOf = (_, __, { file } = {}) => (file ? fate : fates.arrives));
  const checkIn = () => app.queue('recordAttendance', shift.attendance('in'), PHOTO);

  test('keeps its place in a backlog when its upload is quick', async () => {
    link.fateOf = () => fates.lost;
    const check_in_id = await checkIn();
    await report('Leak');
    await app.queue('recordAttendance', shift.attendance('out', { check_in_id }));
    await checkIn();
    await report('Smoke');
    await pass(600_000);
    uploadsAre(fates.slow);
    void app.outbox.send();
    await pass(2000);
    expect(arrived()).toEqual(['in', 'Leak', 'out', 'in', 'Smoke']);
  });

  test('is overtaken once its upload stalls, by all but later attendance', async () => {
    uploadsAre(stalls.arrivesAtLast);
    const check_in_id = await checkIn();
    await report('Leak');
    await app.queue('recordAttendance', shift.attendance('out', { check_in_id }));
    await app.queue('recordAttendance', shift.attendance('in'));
    await pass(3000);
    expect(arrived()).toEqual(['Leak']);
    await report('Smoke');
    await pass();
    expect(arrived()).toEqual(['Leak', 'Smoke']);
    await pass(100_000);
    expect([arrived(), app.unsent()]).toEqual([['Leak', 'Smoke', 'in', 'out', 'in'], []]);
  });

  test('is overtaken at once when its upload fails', async () => {
    uploadsAre(fates.unavailable);
    await checkIn();
    await report('Leak');
    await pass();
    expect(arrived()).toEqual(['Leak']);
  });

  test('holds up nothing while a frozen tab has its lane', async () => {
    const account = accountKey(shift.server.api.serverUrl, shift.guard.user.id);
    void app.device.exclusively(`${account} outbox selfie`, () => new Promise(() => {}));
    await checkIn();
    await report('Leak');
    await pass(3000);
    expect(arrived()).toEqual(['Leak']);
  });
});

describe('a refusal', () => {
  test('of scan A, an off-route scan and scan B, two are stored and one is parked', async () => {
    const [a, b] = shift.checkpoints;
    const run = await app.queue('startRun', { route_id: shift.route.id });
    for (const checkpoint of [a, { qr_value: 'roof' }, b])
      await app.queue('scanCheckpoint', scanOf(run, checkpoint));
    await pass(600_000);
    expect((await shift.onServer('getMyPatrols')).runs[0].scans).toMatchObject([
      { checkpoint_id: a.id },
      { checkpoint_id: b.id },
    ]);
    expect((await shift.open()).unsent()).toMatchObject([
      { refusal: { message: 'That is not a checkpoint of this route.' } },
    ]);
    expect(shift.triesOf('scanCheckpoint')).toHaveLength(3);
  });

  test('holds up what depends on it, until a retry gets through', async () => {
    link.fateOf = (name) => (name === 'startRun' ? answering('forbidden') : fates.arrives);
    const run = await app.queue('startRun', { route_id: shift.route.id });
    await app.queue('scanCheckpoint', scanOf(run, shift.checkpoints[0]));
    await report('Leak');
    await pass();
    expect([shift.triesOf('scanCheckpoint'), await reported()]).toEqual([[], ['Leak']]);
    link.fateOf = () => fates.arrives;
    await app.outbox.retry(app.unsent()[0]);
    expect((await shift.onServer('getMyPatrols')).runs).toMatchObject([{ id: run, scanned_count: 1 }]);
  });

  test('can be replaced by another write, which those waiting for it still find', async () => {
    const id = await app.queue('recordAttendance', shift.attendance('in', { lat: 41 }), PHOTO);
    await pass(60_000);
    await app.queue('recordAttendance', shift.attendance('out', { check_in_id: id }));
    await app.outbox.replace(app.unsent()[0], 'recordAttendance', shift.attendance('in'));
    await pass();
    expect((await shift.onServer('listAttendance')).items).toMatchObject([
      { type: 'out' },
      { id, at: '2027-01-12T14:00:00.000Z' },
    ]);
    expect(disk.photos.size).toBe(0);
  });

  test('does not bring back an item that was discarded while in the air', async () => {
    link.fateOf = () => replyAfter(1000);
    await app.queue('recordAttendance', shift.attendance('out'));
    await pass();
    const [item] = app.unsent();
    await app.outbox.discard(item);
    await pass(1000);
    await app.outbox.retry(item);
    expect((await shift.open()).unsent()).toEqual([]);
  });
});

describe('damage on the device', () => {
  test('a photo that has gone missing parks its item, and the next one goes', async () => {
    link.fateOf = () => fates.lost;
    const id = await report('Leak');
    const lost = await app.queue('addIncidentPhoto', { id }, PHOTO);
    const whole = await app.queue('addIncidentPhoto', { id }, PHOTO);
    disk.photos.delete(lost);
    link.fateOf = () => fates.arrives;
    await pass(60_000);
    expect(app.unsent()).toMatchObject([{ id: lost, refusal: { code: 'photo_lost' } }]);
    expect((await shift.onServer('getMyIncidents')).items[0].photos).toMatchObject([{ id: whole }]);
  });

  test('items that another release wrote, or that are damaged, are kept and stop nothing', async () => {
    link.fateOf = () => fates.lost;
    const changes = [
      (text) => text.slice(0, 40),
      (text) => text.replace('"format":1', '"format":2'),
      (text) => text.replace('reportIncident', 'reportWeather'),
    ];
    for (const change of changes) {
      const id = await report('Odd');
      const key = [...disk.values.keys()].find((each) => each.endsWith(id));
      disk.values.set(key, change(disk.values.get(key)));
    }
    await report('Leak');
    app.kill();
    link.fateOf = () => fates.arrives;
    const updated = await shift.open();
    await updated.outbox.send();
    expect(await reported()).toEqual(['Leak']);
    expect(updated.unsent()).toMatchObject([{ refusal: { code: 'other_version' } }]);
    expect([...disk.values.keys()].filter((key) => key.startsWith('outbox/'))).toHaveLength(3);
  });

  test('on a full disk a write is refused, shows nowhere and is not sent', async () => {
    disk.isFull = () => true;
    await expect(app.queue('startRun', { route_id: shift.route.id })).rejects.toThrow('not_stored');
    await pass(60_000);
    expect([app.unsent(), app.shownRuns(), shift.triesOf('startRun')]).toEqual([[], [], []]);
  });

  test('a full disk still empties its outbox, past an expired token and a refusal', async () => {
    link.fateOf = () => fates.lost;
    const run = await app.queue('startRun', { route_id: shift.route.id });
    await app.queue('scanCheckpoint', scanOf(run, { qr_value: 'roof' }));
    await app.queue('scanCheckpoint', scanOf(run, shift.checkpoints[0]));
    disk.isFull = () => true;
    shift.server.expireAccessTokens();
    link.fateOf = () => fates.arrives;
    await pass(60_000);
    expect(app.unsent()).toMatchObject([{ refusal: { code: 'not_on_route' } }]);
    expect(app.shownRuns()).toMatchObject([{ scanned_count: 1 }]);
  });
});

describe('an SOS', () => {
  test('goes at once while the record and photo lanes hang', async () => {
    const id = await report('Leak');
    await pass();
    link.fateOf = (name) => (name === 'raiseAlert' ? fates.arrives : fates.timesOut);
    await app.queue('addIncidentPhoto', { id }, PHOTO);
    const run_id = await app.queue('startRun', { route_id: shift.route.id });
    await app.queue('raiseAlert', { run_id });
    await pass();
    expect(link.answered.at(-1)).toMatchObject({ name: 'raiseAlert', reply: { status: 'active' } });
    expect(app.unsent()).toHaveLength(2);
  });

  test.each(['lost', 'timesOut'])('is tried every 5 s while each request %s', async (fate) => {
    link.fateOf = () => fates[fate];
    await app.queue('raiseAlert', {});
    await pass(32_000);
    expect(secondsOf('raiseAlert')).toEqual([0, 5, 10, 15, 20, 25, 30]);
  });

  test('counts an answer that takes longer than 5 s', async () => {
    link.fateOf = () => replyAfter(12_000);
    await app.queue('raiseAlert', {});
    await pass(12_000);
    expect(app.unsent()).toEqual([]);
  });

  test('goes from a phone that can store nothing', async () => {
    disk.isFull = () => true;
    link.fateOf = () => fates.lost;
    await app.queue('raiseAlert', {});
    await pass(7000);
    link.fateOf = () => fates.arrives;
    await pass(3000);
    expect(link.answered.at(-1)).toMatchObject({ name: 'raiseAlert', reply: { status: 'active' } });
  });
});
