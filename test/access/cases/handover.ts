import { MANAGERS, STAFF } from '../expectations';

const noteAt = ({ site }) => ({ site_id: site.id, text: 'The dock key is with the cleaners' });
const handoverNote = (place, author = place.guard) =>
  author.call('leaveHandoverNote', { ...noteAt(place), ...place.server.stamp() });

/** A site holds only so many, and the benchmark makes this call again and again. */
async function roomForAStandingNote(place) {
  const { items } = await place.admin.call('listSiteNotes', { site_id: place.site.id, kind: 'standing' });
  for (const { id } of items) await place.admin.call('editSiteNote', { id, archived: true });
  return { input: noteAt(place) };
}

export default {
  getMyHandover: [
    {
      roles: STAFF,
      arrange: async (place) => ({ shows: (await place.admin.call('createStandingNote', noteAt(place))).id }),
    },
    {
      roles: ['supervisor', 'technician', 'guard'],
      arrange: async (place) => ({ shows: (await handoverNote(place)).id }),
    },
  ],
  leaveHandoverNote: {
    roles: STAFF,
    arrange: async (place) => ({ input: { ...noteAt(place), ...place.server.stamp() } }),
  },
  withdrawHandoverNote: {
    roles: STAFF,
    personalTo: ['guard', 'technician'],
    arrange: async (place, caller) => ({ input: { id: (await handoverNote(place, caller)).id } }),
  },
  confirmNoteRead: {
    roles: STAFF,
    arrange: async (place) => ({ input: { id: (await handoverNote(place)).id, ...place.server.stamp() } }),
  },
  listSiteNotes: {
    roles: MANAGERS,
    arrange: async (place) => ({
      input: { site_id: place.site.id, kind: 'handover' },
      shows: (await handoverNote(place)).id,
    }),
  },
  createStandingNote: { roles: MANAGERS, arrange: roomForAStandingNote },
  editSiteNote: {
    roles: MANAGERS,
    arrange: async (place) => ({ input: { id: (await handoverNote(place)).id, archived: true } }),
  },
};
