import { beforeEach, describe, expect, test } from 'vitest';
import { answering, fates, pass, replyAfter, scanOf, startShift, useFakeTime } from './shift';

useFakeTime();

let shift, app, link, disk;

beforeEach(async () => {
  shift = startShift();
  ({ link, disk } = shift);
  app = await shift.signIn();
});

const start = (from = app) => from.queue('startRun', { route_id: shift.route.id });
const cachedLists = () => [...disk.values.keys()].filter((key) => key.includes('/lists/'));
const ageOf = ({ cache }) => Date.now() - cache.queries.getQueryState(['getMyPatrols', {}]).dataUpdatedAt;

function restartOffline() {
  app.kill();
  link.fateOf = () => fates.lost;
  return shift.open();
}

describe('a kept read', () => {
  test('is not sent again while it is unchanged, and its age counts from the last check', async () => {
    const first = await app.fetch('getMyPatrols');
    app = await restartOffline();
    await pass(3_600_000);
    link.fateOf = () => fates.arrives;
    expect(await app.fetch('getMyPatrols')).toEqual(first);
    expect(link.answered.at(-1).reply).toBeNull();
    await pass(60_000);
    expect(ageOf(await restartOffline())).toBe(60_000);
  });

  test('holds a reply that arrives right after a cold start, before anything is fetched', async () => {
    await app.fetch('getMyPatrols');
    link.fateOf = () => fates.lost;
    await app.queue('scanCheckpoint', scanOf(await start(), shift.checkpoints[0]));
    app = await restartOffline();
    link.fateOf = (name) => (name === 'getMyPatrols' ? fates.lost : fates.arrives);
    await app.outbox.send();
    const reopened = await restartOffline();
    expect([reopened.unsent(), reopened.shownRuns()]).toMatchObject([[], [{ scanned_count: 1 }]]);
  });

  test.each([
    ['this tab', async () => app],
    ['another tab', () => shift.open()],
  ])('is not set back by an answer to %s from before a write', async (_, openReader) => {
    await app.fetch('getMyPatrols');
    const reader = await openReader();
    link.fateOf = () => replyAfter(500);
    reader.fetch('getMyPatrols').catch(() => {});
    await pass();
    link.fateOf = (name) => (name === 'getMyPatrols' ? fates.lost : fates.arrives);
    await start();
    await pass(5000);
    expect(reader.shownRuns()).toHaveLength(1);
    expect((await restartOffline()).shownRuns()).toHaveLength(1);
  });

  test('is fetched again if a write is confirmed during its very first fetch', async () => {
    link.fateOf = (name) => (name === 'getMyPatrols' ? replyAfter(300) : fates.arrives);
    const fetching = app.fetch('getMyPatrols');
    await pass();
    await start();
    await pass(1000);
    expect((await fetching).runs).toHaveLength(1);
  });

  test('keeps a confirmed write when the fetch around it is cancelled', async () => {
    await app.fetch('getMyPatrols');
    link.fateOf = (name) => (name === 'getMyPatrols' ? fates.timesOut : fates.arrives);
    app.fetch('getMyPatrols').catch(() => {});
    await start();
    await pass();
    await app.cache.queries.cancelQueries();
    await pass(30_000);
    expect([app.unsent(), app.shownRuns().length]).toEqual([[], 1]);
  });

  test.each([
    ['is of another format', '"format":1', '"format":0'],
    ['lacks a field that this release needs', '"labels"', '"tags"'],
  ])('is fetched whole if the stored one %s', async (_, from, to) => {
    const first = await app.fetch('getMyPatrols');
    for (const [key, text] of disk.values) disk.values.set(key, text.replace(from, to));
    const updated = await shift.open();
    expect(updated.cache.kept('getMyPatrols')).toBeUndefined();
    expect(await updated.fetch('getMyPatrols')).toEqual(first);
  });
});

describe('cached lists', () => {
  test('are pruned to the newest, and no kept read goes with them', async () => {
    await app.fetch('getMyPatrols');
    for (let page = 0; page < 400; page++) {
      await app.fetch('listAttendance', { cursor: `page${page}` });
      await pass(1);
    }
    const reopened = await restartOffline();
    await pass(60_000);
    expect(cachedLists()).toHaveLength(200);
    expect(await reopened.fetch('listAttendance', { cursor: 'page399' })).toMatchObject({ items: [] });
    await expect(reopened.fetch('listAttendance', { cursor: 'page0' })).rejects.toThrow('unreachable');
    expect(reopened.cache.kept('getMyPatrols').routes).toHaveLength(1);
  });

  test.each([
    ['a write', start, (reopened) => reopened.unsent()],
    [
      'a kept read',
      () => app.fetch('getMyPatrols'),
      (reopened) => reopened.cache.kept('getMyPatrols').routes,
    ],
  ])('give up their room to %s', async (_, store, find) => {
    await app.fetch('listAttendance');
    await pass();
    disk.isFull = () => cachedLists().length > 0;
    expect(disk.isFull()).toBe(true);
    link.fateOf = (name) => (name === 'startRun' ? fates.lost : fates.arrives);
    await store();
    expect(find(await restartOffline())).toHaveLength(1);
  });

  test('are forgotten once the server refuses them', async () => {
    await app.fetch('listAttendance');
    await pass();
    link.fateOf = () => answering('forbidden');
    await expect(app.fetch('listAttendance')).rejects.toThrow('Your role does not allow this.');
    await pass();
    expect(cachedLists()).toEqual([]);
  });
});
