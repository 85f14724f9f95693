import type { Contract, EndpointName, Received, Reply } from '@keyround/core/api/contract';
import type { ProblemCode } from '@keyround/core/problems/catalogue';
import type { FastifyInstance } from 'fastify';
import type { AccountContext, Context, MemberContext, RequestContext } from './context';
import type { Events } from './events';
import type { Download } from './http/download';
import type { Handler } from './http/handler';
import type { JsonText } from './http/jsonText';
import type { Jobs } from './jobs/enqueue';

type ContextFor<Permission> = Permission extends 'public'
  ? RequestContext
  : Permission extends 'account'
    ? AccountContext
    : MemberContext;
type Answer<Name extends EndpointName> =
  Reply<Name> | JsonText<Reply<Name>> | (Contract[Name] extends { download: string } ? Download : never);

export const DAILY = 24 * 60;

export interface Sweep {
  /** A divisor of 60, or `DAILY`. */
  everyMinutes: number;
  /** Safe to repeat, and to run on several instances at once. It opens its own transactions. */
  run: (ctx: Context) => Promise<unknown>;
}

/** All that a feature plugs into the server. */
export interface Feature {
  routes?: {
    [Name in EndpointName]?: Handler<ContextFor<Contract[Name]['permission']>, Received<Name>, Answer<Name>>;
  };
  /** Endpoints that no rate limit counts or refuses. */
  neverLimited?: EndpointName[];
  on?: { [Name in keyof Events]?: (ctx: Context, event: Events[Name]) => unknown };
  /** The refusal that each of its database constraints stands for. */
  constraints?: Record<string, ProblemCode>;
  jobs?: { [Name in keyof Jobs]?: (ctx: Context, payload: Jobs[Name]) => Promise<void> };
  sweeps?: Record<string, Sweep>;
  /** For what is no endpoint, such as a socket or a timer. It tidies up in the server's close hooks. */
  attach?: (http: FastifyInstance, newContext: () => Context) => unknown;
}
