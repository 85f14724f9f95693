import type { Role } from '@keyround/core/access/roles';
import type { PushSender } from '@keyround/core/push/pushService';
import type { Language } from '@keyround/core/values/language';
import type { Clock, Instant } from '@keyround/core/values/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/connect';
import type { Events } from './events';
import type { Files } from './files/files';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** What an entry point hands in. */
export interface Adapters {
  clock: Clock;
  mailer: Mailer;
  files: Files;
  /** Node's arguments for the process that reads spreadsheets. */
  sheetReader: string[];
  /** Takes the pushes where the settings name no gateway. */
  push?: PushSender;
}

/** The first argument of every use case. */
export interface Context extends Adapters {
  settings: Settings;
  log: FastifyBaseLogger;
  /** In a write, its transaction. */
  db: Database;
  /** Read once, so that everything in one request agrees on it. */
  now: Instant;
  /** Runs the event's handlers. Call it through `emit`. */
  dispatch: <Name extends keyof Events>(ctx: Context, name: Name, event: Events[Name]) => Promise<void>;
  /** Runs the callback if and when the transaction commits; outside one, at once. */
  afterCommit: (callback: () => void) => void;
}

export const emit = <Name extends keyof Events>(ctx: Context, name: Name, event: Events[Name]) =>
  ctx.dispatch(ctx, name, event);

export interface Account {
  id: string;
  sessionId: string;
  email: string;
  name: string;
  orgId: string | null;
  role: Role | null;
  /** Their memberships. An admin reaches every site whatever this holds. */
  siteIds: string[];
}

export interface Member extends Account {
  orgId: string;
  role: Role;
}

export interface RequestContext extends Context {
  language: Language;
  ip: string;
  /** The sender's clock at this attempt, where it said. */
  deviceTime: Instant | null;
  fromBrowser: boolean;
  upload: Buffer | null;
}

export interface AccountContext extends RequestContext {
  caller: Account;
}

export interface MemberContext extends RequestContext {
  caller: Member;
}
