import { createHmac, randomBytes } from 'node:crypto';
import type { Settings } from './settings';

export const randomToken = () => randomBytes(32).toString('base64url');

/** Keyed, so that a copy of the database is not enough to work out even a short code. */
export const secretHash = (settings: Settings, secret: string) =>
  createHmac('sha256', settings.TOKEN_SECRET).update(`hash:${secret}`).digest();

export const derivedKey = (settings: Settings, purpose: string) =>
  createHmac('sha256', settings.TOKEN_SECRET).update(`key:${purpose}`).digest();
