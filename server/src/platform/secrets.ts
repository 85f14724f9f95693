import { sql } from 'kysely';
import { createHmac, randomBytes } from 'node:crypto';
import type { Context } from './context';
import type { Settings } from './settings';

export const randomToken = () => randomBytes(32).toString('base64url');

/** Keyed, so that a copy of the database is not enough to work out even a short code. */
export const secretHash = (settings: Settings, secret: string) =>
  createHmac('sha256', settings.TOKEN_SECRET).update(`hash:${secret}`).digest();

export const derivedKey = (settings: Settings, purpose: string) =>
  createHmac('sha256', settings.TOKEN_SECRET).update(`key:${purpose}`).digest();

/** The row of a mailed link that holds this token and has not expired. */
export const holdsLiveToken = ({ settings, now }: Context, token: string) =>
  sql<boolean>`(token_hash = ${secretHash(settings, token)} and expires_at > ${now})`;
