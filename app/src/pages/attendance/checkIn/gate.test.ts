import { expect, test } from 'vitest';
import { gateOf, likeliestSite } from './gate';

const now = '2027-01-12T08:00:00.000Z';
const tower = { id: 'tower', lat: 40, lng: -74, radius_m: 100, selfie_required: true };
const annex = { ...tower, id: 'annex', lat: 40.001 };
const shiftAtAnnex = { site_id: 'annex', starts_at: now, ends_at: '2027-01-12T16:00:00.000Z' };
const openStay = { id: 'stay', open: true, in_at: '2027-01-11T08:00:00.000Z', out_at: null };

function gate({
  type = 'in',
  state = 'found',
  camera = 'denied',
  stays = [openStay],
  isApproximate,
  ...fix
}) {
  const position = { state, fix: state === 'found' ? { ...tower, accuracy_m: 10, ...fix } : null };
  return gateOf({
    type,
    site: tower,
    position,
    isApproximate,
    camera,
    mine: { stays, shifts: [shiftAtAnnex] },
    now,
  }).kind;
}

test.each([
  [{ state: 'denied' }, 'location_denied'],
  [{ state: 'waiting' }, 'inaccurate'],
  [{ state: 'waiting', isApproximate: true }, 'location_approximate'],
  [{ accuracy_m: 2000, isApproximate: true }, 'location_approximate'],
  [{ mocked: true, accuracy_m: 90, lat: 41 }, 'mock_location'],
  [{ accuracy_m: 90, lat: 41 }, 'inaccurate'],
  [{ lat: 41 }, 'outside_geofence'],
  [{}, 'already_in'],
  [{ stays: [] }, 'camera_denied'],
  [{ stays: [], camera: 'unasked' }, 'unscheduled'],
  [{ type: 'out', lat: 41 }, 'outside_geofence'],
  [{ type: 'out' }, 'ready'],
  [{ type: 'out', stays: [] }, 'not_in'],
])('%o gives %s', (situation, kind) => {
  expect(gate(situation)).toBe(kind);
});

test('the site is the one stood in and, where fences overlap or none is near, the one with a shift', () => {
  const siteAt = (lat) =>
    likeliestSite([tower, annex], { lat, lng: -74 }, { shifts: [shiftAtAnnex] }, now).id;
  expect([39.9995, 40.0003, 39].map(siteAt)).toEqual(['tower', 'annex', 'annex']);
});
