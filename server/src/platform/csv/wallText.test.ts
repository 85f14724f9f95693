import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wallTextIn } from './wallText';

test.each([
  ['America/New_York', '2027-03-13'],
  ['America/New_York', '2027-11-06'],
  ['Australia/Lord_Howe', '2027-04-02'],
  ['Asia/Kathmandu', '2027-12-30'],
])('in %s, each instant of the three days from %s reads as Intl has it', (timeZone, from) => {
  const wallText = wallTextIn(timeZone);
  const intl = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  fc.assert(
    fc.property(fc.nat(72), fc.nat(3599), (hours, seconds) => {
      const at = new Date(Date.parse(from) + (hours * 3600 + seconds) * 1000);
      expect(wallText(at.toISOString())).toBe(intl.format(at));
    }),
  );
});
