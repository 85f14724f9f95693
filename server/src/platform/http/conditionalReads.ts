import type { Endpoint } from '@keyround/core/api/endpoint';
import type { onSendHookHandler } from 'fastify';
import { createHash } from 'node:crypto';

/** Phones ask for these all shift long, and mostly hold the answer already. */
export const isKeptOnDevices = ({ method, path }: Endpoint) => method === 'GET' && path.startsWith('/me/');

export const sendIfChanged: onSendHookHandler = (request, response, body, done) => {
  if (response.statusCode !== 200 || typeof body !== 'string') return done();
  // Weak, because a proxy that compresses would make it so, and it would then never match.
  const etag = `W/"${createHash('sha256').update(body).digest('base64url')}"`;
  response.header('etag', etag);
  if (request.headers['if-none-match'] !== etag) return done();
  response.code(304);
  done(null, null);
};
