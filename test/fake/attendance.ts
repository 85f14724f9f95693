import { positionProblem } from '@keyround/core/attendance/geofence';
import { Problem } from '@keyround/core/problems/problem';
import { metresBetween } from '@keyround/core/values/geo';

/** There is no roster here, so every record is unscheduled. */
export function fakeAttendance(site) {
  const records = [];
  const recordsOf = (caller) => records.filter(({ user_id }) => user_id === caller.id);

  return {
    listAttendance: ({ caller }) => ({ items: recordsOf(caller), next_cursor: null }),
    recordAttendance({ caller, now }, input) {
      if (input.site_id !== site.id) throw new Problem('not_found');
      const problem = positionProblem(input, site);
      if (problem) throw problem;
      const [latest] = recordsOf(caller);
      const isIn = latest?.type === 'in';
      if (isIn === (input.type === 'in')) throw new Problem(isIn ? 'already_checked_in' : 'not_checked_in');
      records.unshift({
        ...input,
        id: input.client_id,
        stay_id: isIn ? latest.id : input.client_id,
        user_id: caller.id,
        roster_entry_id: null,
        received_at: now,
        distance_m: metresBetween(input, site),
        fence_lat: site.lat,
        fence_lng: site.lng,
        fence_radius_m: site.radius_m,
        selfie_path: null,
        photos: [],
        status: 'unscheduled',
        flags: [],
      });
      return records[0];
    },
  };
}
