import { transact } from '../platform/database/transact';
import type { Feature } from '../platform/feature';
import { write, writeRecord } from '../platform/http/handler';
import { dropLapsedThrottles } from '../platform/throttle';
import { getUser } from '../users/readUsers';
import { describeLink } from './describeLink';
import { leaveOrganization } from './leaveOrganization';
import { getSignInState, setPassword, signIn } from './passwords';
import { sendMagicLink } from './sendMagicLink';
import { dropExpiredSessions, endSessions, refreshTokens, signOut } from './sessions';
import { signOutEverywhere, signOutUser } from './signOutEverywhere';
import { verifySignIn } from './verifySignIn';

export const auth: Feature = {
  routes: {
    describeServer: ({ settings }) =>
      Promise.resolve({
        product: 'Keyround',
        sign_up: settings.SIGN_UP,
        selfie_days: settings.SELFIE_RETENTION_DAYS,
      }),
    sendMagicLink,
    describeLink,
    getSignInState,
    verifySignIn: write(verifySignIn),
    refreshTokens: write(refreshTokens),
    signOut: write(signOut),
    signOutEverywhere: write(signOutEverywhere),
    signOutUser: writeRecord(signOutUser, getUser),
    // No receipts: neither a password nor a token may be kept in one. Hashing is slow, too, and holds no transaction.
    signIn,
    setPassword,
    leaveOrganization: (ctx) => transact(ctx, leaveOrganization),
  },
  // An SOS may need a new access token first.
  neverLimited: ['refreshTokens'],
  // Otherwise reactivating someone would bring a lost phone back to life.
  on: { 'user.deactivated': (ctx, { userId }) => endSessions(ctx, userId) },
  sweeps: {
    dropExpiredSessions: { everyMinutes: 60, run: dropExpiredSessions },
    dropLapsedThrottles: { everyMinutes: 15, run: dropLapsedThrottles },
  },
};
