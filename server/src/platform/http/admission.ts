import { can } from '@keyround/core/access/permissions';
import { contract, type EndpointName } from '@keyround/core/api/contract';
import type { Endpoint } from '@keyround/core/api/endpoint';
import { Problem } from '@keyround/core/problems/problem';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Account, Context } from '../context';
import type { Feature } from '../feature';
import { createRateLimits } from './rateLimit';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Account | null;
  }
}

export interface RouteOptions {
  features: Feature[];
  newContext: () => Context;
  /** Reads the account behind an access token afresh, or refuses it. */
  identify: (ctx: Context, accessToken: string) => Promise<Account>;
}

function bearerToken({ headers }: FastifyRequest) {
  const token = /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Problem('unauthenticated');
  return token;
}

/** Gives each endpoint its hook that checks token, rate and role. That runs before any of the body is read. */
export async function createAdmission(
  http: FastifyInstance,
  { features, newContext, identify }: RouteOptions,
) {
  http.decorateRequest('caller', null);
  const rateCheckFor = await createRateLimits(http, newContext().settings, ({ caller }) => caller?.id ?? '');
  const unlimited = new Set(features.flatMap(({ neverLimited = [] }) => neverLimited));

  return function admitTo(name: EndpointName) {
    const endpoint: Endpoint = contract[name];
    const { permission } = endpoint;
    const checkRate = unlimited.has(name) ? undefined : rateCheckFor(endpoint);

    return async (request: FastifyRequest, response: FastifyReply) => {
      if (permission === 'public') return checkRate?.(request, response);
      const caller = (request.caller = await identify(newContext(), bearerToken(request)));
      await checkRate?.(request, response);
      if (permission !== 'account' && !can(caller.role, permission)) throw new Problem('forbidden');
    };
  };
}
