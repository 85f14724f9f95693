import type { Feature } from '../platform/feature';
import { write } from '../platform/http/handler';
import { sendMagicLink } from './sendMagicLink';
import { setPassword, signIn } from './passwords';
import { refreshTokens, signOut } from './sessions';
import { verifySignIn } from './verifySignIn';

export const auth: Feature = {
  routes: {
    sendMagicLink: write(sendMagicLink),
    verifySignIn: write(verifySignIn),
    refreshTokens: write(refreshTokens),
    signOut: write(signOut),
    // Hashing is slow, so these hold no transaction; nor may a password reach a receipt's quick hash.
    signIn,
    setPassword,
  },
};
