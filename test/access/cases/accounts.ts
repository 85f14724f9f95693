import { newEmail } from '../../support/testServer';
import { ADMIN, STAFF } from '../expectations';

export default {
  sendMagicLink: { roles: 'public' },
  verifySignIn: { roles: 'public' },
  signIn: { roles: 'public' },
  refreshTokens: { roles: 'public' },
  signOut: { roles: 'public' },
  setPassword: { roles: 'account' },
  getMe: { roles: 'account' },
  editMe: { roles: 'account' },
  createOrganization: { roles: 'account' },
  listUsers: {
    roles: STAFF,
    arrange: async ({ site, guard }) => ({ input: { site_id: site.id, limit: 200 }, shows: guard.id }),
  },
  getUser: { roles: STAFF, arrange: async ({ guard }) => ({ input: { id: guard.id }, shows: guard.id }) },
  createInvite: {
    roles: ADMIN,
    arrange: async ({ site }) => ({ input: { email: newEmail(), role: 'guard', site_ids: [site.id] } }),
  },
};
