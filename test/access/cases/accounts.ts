import { newEmail } from '../../support/testServer';
import { ADMIN, EVERYONE, MANAGERS, STAFF } from '../expectations';

const terms = (site) => ({ role: 'guard', site_ids: [site.id] });
const theRecord = ({ id }, more = {}) => ({ input: { id, ...more }, shows: id });
const theOrganization = async ({ organization }) => theRecord(organization);
const aGuard = ({ organization, site }) => organization.add('guard', { sites: [site] });
const anInvite = ({ admin, site }) => admin.call('createInvite', { email: newEmail(), ...terms(site) });

export default {
  describeServer: { roles: 'public' },
  sendMagicLink: { roles: 'public' },
  describeLink: { roles: 'public' },
  verifySignIn: { roles: 'public' },
  signIn: { roles: 'public' },
  refreshTokens: { roles: 'public' },
  signOut: { roles: 'public' },
  declineMailedInvite: { roles: 'public' },

  getSignInState: { roles: 'account' },
  setPassword: { roles: 'account' },
  signOutEverywhere: { roles: 'account' },
  getMe: { roles: 'account' },
  editMe: { roles: 'account' },
  deleteMe: { roles: 'account' },
  getMyOffers: { roles: 'account' },
  acceptInvite: { roles: 'account' },
  declineInvite: { roles: 'account' },
  createOrganization: { roles: 'account' },
  leaveOrganization: { roles: 'account' },

  getOrganization: { roles: EVERYONE, arrange: theOrganization, siteless: true },
  editOrganization: { roles: ADMIN, arrange: theOrganization },

  listUsers: [
    { roles: STAFF, arrange: async ({ guard }) => ({ input: { limit: 200 }, shows: guard.id }) },
    {
      roles: STAFF,
      arrange: async ({ site, guard }) => ({ input: { site_id: site.id, limit: 200 }, shows: guard.id }),
    },
  ],
  getUser: [
    { roles: STAFF, arrange: async ({ guard }) => theRecord(guard) },
    { roles: MANAGERS, arrange: async ({ occupant }) => theRecord(occupant) },
  ],
  editUser: {
    roles: ADMIN,
    arrange: async (place) =>
      theRecord(await aGuard(place), {
        site_ids: [place.site.id],
        active: false,
        successor_id: place.guard.id,
      }),
  },
  getHandover: { roles: ADMIN, arrange: async ({ guard }) => theRecord(guard) },
  signOutUser: { roles: ADMIN, arrange: async (place) => theRecord(await aGuard(place)) },
  deleteUser: {
    roles: ADMIN,
    arrange: async (place) =>
      theRecord(await place.admin.call('editUser', { id: (await aGuard(place)).id, active: false })),
  },

  createInvite: {
    roles: ADMIN,
    arrange: async ({ site }) => ({ input: { email: newEmail(), ...terms(site) } }),
  },
  createInvites: {
    roles: ADMIN,
    arrange: async ({ site }) => ({ input: { emails: [newEmail()], ...terms(site) } }),
  },
  listInvites: { roles: ADMIN, arrange: async (place) => ({ shows: (await anInvite(place)).id }) },
  getInvite: { roles: ADMIN, arrange: async (place) => theRecord(await anInvite(place)) },
  correctInvite: {
    roles: ADMIN,
    arrange: async (place) => ({
      input: { id: (await anInvite(place)).id, email: newEmail(), ...terms(place.site) },
    }),
  },
  resendInvite: { roles: ADMIN, arrange: async (place) => theRecord(await anInvite(place)) },
  revokeInvite: { roles: ADMIN, arrange: async (place) => ({ input: { id: (await anInvite(place)).id } }) },

  listAuditEntries: {
    roles: ADMIN,
    arrange: async ({ admin, site }) => ({
      input: { record_id: site.id, actor_id: admin.id },
      shows: site.id,
    }),
  },
};
