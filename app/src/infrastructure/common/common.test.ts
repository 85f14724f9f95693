import { describe, expect, it, vi } from 'vitest';
import { createLocalLocks } from './localLocks';
import { trackSightings } from './sightings';
import { createTelephone } from './telephone';

describe('sightings', () => {
  it('reports each of two codes once, however long both stay in view', () => {
    const isNew = trackSightings();
    const frames = Array.from({ length: 100 }, (_, frame) => (frame % 2 ? 'bar' : 'qr'));
    expect(frames.filter((text, frame) => isNew(text, frame * 100))).toEqual(['qr', 'bar']);
  });

  it('reports a code again after it has been away', () => {
    const isNew = trackSightings();
    expect([0, 1999, 3999].map((ms) => isNew('qr', ms))).toEqual([true, false, true]);
  });
});

describe('local locks', () => {
  it('takes turns, survives a failure and leaves other names free', async () => {
    const exclusively = createLocalLocks();
    const order = [];
    let fail;
    const first = exclusively('send', () => new Promise((_, reject) => (fail = reject)));
    const second = exclusively('send', async () => order.push('second'));
    await exclusively('refresh', async () => order.push('other'));
    fail(new Error('lost'));
    await expect(first).rejects.toThrow('lost');
    await second;
    expect(order).toEqual(['other', 'second']);
  });
});

describe('telephone', () => {
  it.each([
    ['+1 (212) 555-0100', 'tel:+12125550100'],
    ['+44 (0)20 7946 0000', 'tel:+442079460000'],
    ['212.555.0100 ext. 42', 'tel:2125550100,42'],
    ['*31#112', 'tel:*31%23112'],
  ])('dials %s', async (number, url) => {
    const open = vi.fn();
    await createTelephone(open, { isApple: false }).call(number);
    expect(open).toHaveBeenCalledWith(url);
  });

  it.each([
    [false, 'sms:5550100?body=Help%20%26%20hurry'],
    [true, 'sms:5550100&body=Help%20%26%20hurry'],
  ])('writes a text (Apple: %s)', async (isApple, url) => {
    const open = vi.fn();
    await createTelephone(open, { isApple }).text('555 0100 x3', 'Help & hurry');
    expect(open).toHaveBeenCalledWith(url);
  });
});
