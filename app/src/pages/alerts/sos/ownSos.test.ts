import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contactsFor, ownSosOf } from './ownSos';

const at = '2027-01-12T02:14:00.000Z';
const supervisor = { name: 'Sofía', phone: '555' };
const alertWith = (fields) => ({ id: 'a', at, status: 'active', lat: 1, lng: 2, safe_at: null, ...fields });
const item = (endpoint, input = {}) => ({ id: endpoint, endpoint, input: { at, ...input } });

test('it never says sent, or names anyone, while a hold is only on this device', () => {
  const status = fc.constantFrom('active', 'acknowledged', 'resolved');
  const alert = fc.option(status.map((each) => alertWith({ status: each, acknowledger: supervisor })));
  const endpoints = fc.array(fc.constantFrom('raiseAlert', 'locateSos', 'reportSafe', 'scanCheckpoint'));
  fc.assert(
    fc.property(alert, endpoints, (confirmed, waiting) => {
      const sos = ownSosOf(
        confirmed,
        waiting.map((each) => item(each)),
      );
      expect(sos?.stage === 'not_sent' && sos.by === null).toBe(waiting.includes('raiseAlert'));
    }),
  );
});

test('“I’m safe” counts until the next hold', () => {
  expect(ownSosOf(alertWith({}), [item('reportSafe')]).safe).toBe('not_sent');
  expect(ownSosOf(alertWith({ safe_at: at }), []).safe).toBe('sent');
  expect(ownSosOf(alertWith({ safe_at: at }), [item('reportSafe'), item('raiseAlert')]).safe).toBe('unsaid');
});

test('the position to text is the newest, and never that of an alert that is over', () => {
  expect(ownSosOf(alertWith({}), [item('locateSos', { lat: 0, lng: 4 })]).position).toEqual({
    lat: 0,
    lng: 4,
  });
  expect(ownSosOf(alertWith({ status: 'resolved' }), [item('raiseAlert')]).position).toBeNull();
});

test('the numbers of the site where it happened come first, each once', () => {
  const contacts = [
    { site_id: 'tower', name: null, phone: '110' },
    { site_id: 'yard', name: null, phone: '120' },
    { site_id: 'tower', name: 'Sofía', phone: '555 01' },
    { site_id: 'yard', name: 'Sofía', phone: '55501' },
    { site_id: null, name: 'Farah', phone: '999' },
  ];
  expect(contactsFor(contacts, 'yard').map(({ phone }) => phone)).toEqual(['120', '55501', '110', '999']);
  expect(contactsFor(contacts, null)[0].phone).toBe('110');
});
