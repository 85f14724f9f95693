import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { Endpoint } from '@keyround/core/api/endpoint';
import { Problem } from '@keyround/core/problems/problem';
import { MINUTE_MS } from '@keyround/core/values/time';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

/** A thousand people behind one address, who all sign in within the same minute, make about half of this. */
const PER_ADDRESS = 10_000;
/** A photo is decoded before its private link is looked up. */
const UPLOADS_PER_ADDRESS = 120;
const SENDERS_REMEMBERED = 50_000;

/** An IPv6 subscriber has a whole /64 to choose addresses from, so that counts as one. */
export const addressOf = ({ ip }: FastifyRequest) => normalizeIP(ip ?? '');

export type RateCheck = (request: FastifyRequest, response: FastifyReply) => Promise<void>;

/** Counted in each instance's memory, so that it costs no query. What guards secrets is in `throttle.ts`, and shared. */
export async function createRateLimits(
  http: FastifyInstance,
  { RATE_LIMIT_PER_MINUTE: perPerson }: Settings,
  personOf: (request: FastifyRequest) => string,
) {
  await http.register(rateLimit, { global: false, timeWindow: MINUTE_MS });

  function limit(max: number, keyGenerator: (request: FastifyRequest) => string): RateCheck {
    const options = { max, keyGenerator, cache: SENDERS_REMEMBERED };
    const count = http.createRateLimit(options);
    return async (request, response) => {
      const used = await count(request);
      if (used.isAllowed || !used.isExceeded) return;
      response.header('retry-after', used.ttlInSeconds);
      throw new Problem('too_many_requests');
    };
  }

  const byPerson = limit(perPerson, personOf);
  const byAddress = limit(Math.max(perPerson, PER_ADDRESS), addressOf);
  const uploadsByAddress = limit(UPLOADS_PER_ADDRESS, addressOf);

  return function checkFor({ permission, upload }: Endpoint) {
    if (perPerson === 0) return undefined;
    if (permission !== 'public') return byPerson;
    return upload ? uploadsByAddress : byAddress;
  };
}
