import { HOUR_MS, MINUTE_MS } from '@keyround/core/values/time';
import { describe, expect, it } from 'vitest';
import { numberFormats } from './numberFormats';
import { timeFormats } from './timeFormats';

const clock = { now: () => '2027-01-12T23:30:00.000Z' };
const english = { ...timeFormats('en', clock), ...numberFormats('en') };
const spanish = { ...timeFormats('es', clock), ...numberFormats('es') };

describe('times', () => {
  it('are 24-hour, in the given zone', () => {
    expect(english.time('2027-01-12T22:00:00Z', 'America/New_York')).toBe('17:00');
    expect(english.time('2027-01-12T18:20:00Z', 'Asia/Kathmandu')).toBe('00:05');
    expect(english.timeWithSeconds('2027-01-12T20:54:08Z', 'Europe/Madrid')).toBe('21:54:08');
  });

  it('follow a clock change', () => {
    expect(english.time('2027-03-28T00:59:00Z', 'Europe/Madrid')).toBe('01:59');
    expect(english.time('2027-03-28T01:00:00Z', 'Europe/Madrid')).toBe('03:00');
  });

  it('call a day today by the zone’s calendar', () => {
    const at = '2027-01-12T22:00:00Z';
    expect(english.when(at, 'America/New_York')).toBe('Today 17:00');
    expect(english.when(at, 'Europe/Madrid')).toBe('Yesterday 23:00');
    expect(spanish.when('2027-01-13T14:00:00Z', 'America/New_York')).toBe('Mañana 09:00');
  });

  it('name the year only when it is another', () => {
    expect(english.when('2027-01-15T10:00:00Z', 'UTC')).toMatch(/^Fri,? 15 Jan 10:00$/);
    expect(english.when('2026-12-31T10:00:00Z', 'UTC')).toBe('31 Dec 2026 10:00');
  });

  it('greet by the hour in the zone', () => {
    expect(english.greeting('Asia/Tokyo')).toBe('Good morning');
    expect(english.greeting('America/Los_Angeles')).toBe('Good afternoon');
    expect(spanish.greeting('Europe/Madrid')).toBe('Buenas noches');
  });
});

it('writes a date-only value in the language', () => {
  expect(english.date('2027-01-01')).toBe('1 Jan 2027');
  expect(spanish.date('2027-01-12', 'long')).toBe('martes, 12 de enero');
});

describe('spans', () => {
  it.each([
    [0, '0 min'],
    [59.6 * MINUTE_MS, '1 h'],
    [7.5 * HOUR_MS, '7 h 30 min'],
    [160 * HOUR_MS, '160 h'],
    [-90 * MINUTE_MS, '-1 h 30 min'],
  ])('%d ms last %s', (ms, text) => expect(english.duration(ms)).toBe(text));

  it.each([
    [-5, '0:00'],
    [14_900, '0:14'],
    [3_723_000, '1:02:03'],
  ])('%d ms read %s on a stopwatch', (ms, text) => expect(english.stopwatch(ms)).toBe(text));

  it('count from now, either way', () => {
    expect(english.ago('2027-01-12T23:29:01Z')).toBe('just now');
    expect(english.ago('2027-01-12T22:30:10Z')).toBe('59 min ago');
    expect(english.ago('2027-01-12T23:38:00Z')).toBe('in 8 min');
    expect(english.ago('2027-01-11T23:00:00Z')).toBe('1 day ago');
    expect(spanish.ago('2027-01-09T23:00:00Z')).toBe('hace 3 días');
  });
});

describe('numbers', () => {
  it('write money to the currency’s coin', () => {
    expect(english.money('12345.5', 'USD')).toBe('$12,345.50');
    expect(spanish.money('12345.5', 'EUR')).toBe('12.345,50\u00a0€');
    expect(english.money('1200', 'JPY')).toBe('¥1,200');
    expect(english.money('999999999999.99', 'USD')).toBe('$999,999,999,999.99');
  });

  it('keep a price that is finer than a coin', () => {
    expect(english.price('0.0125', 'USD')).toBe('$0.0125');
    expect(english.price('20.0000', 'USD')).toBe('$20.00');
  });

  it('keep 0% and 100% for none and all', () => {
    expect([0, 0.001, 32 / 34, 0.999, 1].map(english.percent)).toEqual(['0%', '1%', '94%', '99%', '100%']);
  });

  it('turn metres into kilometres at a thousand', () => {
    expect([300.4, 999.6, 1240].map(english.metres)).toEqual(['300 m', '1 km', '1.2 km']);
    expect(spanish.metres(1240)).toBe('1,2 km');
  });
});
