import { kindOfNotice, noticeKindNames } from '@keyround/core/inbox/kinds';
import { randomUUID } from 'node:crypto';
import { EVERYONE } from '../expectations';

const kindFor = (role) => noticeKindNames.find((kind) => kindOfNotice(kind).for.includes(role));

async function aNotice(place, caller) {
  const record_id = randomUUID();
  await place.server.db
    .insertInto('notices')
    .values({
      org_id: place.organization.id,
      user_id: caller.id,
      site_id: place.site.id,
      kind: kindFor(EVERYONE.find((role) => place[role] === caller)),
      record_id,
      details: '{}',
      created_at: place.server.clock.now(),
    })
    .execute();
  return { shows: record_id };
}

export default {
  listNotices: { roles: EVERYONE, personalTo: EVERYONE.slice(1), arrange: aNotice },
  getMyInbox: {
    roles: EVERYONE,
    personalTo: EVERYONE.slice(1),
    async arrange(_place, caller) {
      await caller.call('muteNotices', { kind: 'patrol_missed', muted: true });
      return { shows: 'patrol_missed' };
    },
  },
  markNoticesRead: {
    roles: EVERYONE,
    dropped: ['record_id'],
    arrange: async (place, caller) => ({ input: { record_id: (await aNotice(place, caller)).shows } }),
  },
  muteNotices: { roles: EVERYONE, arrange: async () => ({ input: { kind: 'patrol_missed', muted: false } }) },
  registerPushToken: {
    roles: EVERYONE,
    arrange: async () => ({ input: { platform: 'android', token: randomUUID() } }),
  },
};
