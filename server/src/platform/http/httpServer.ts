import multipart from '@fastify/multipart';
import { contract } from '@keyround/core/api/contract';
import { API_PREFIX } from '@keyround/core/api/endpoint';
import { openApiDocument } from '@keyround/core/api/openApi';
import { MINUTE_MS } from '@keyround/core/values/time';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { loggerOptions, RequestLog } from '../logging';
import type { Settings } from '../settings';
import type { RouteOptions } from './admission';
import { MAX_BODY_BYTES, MAX_FORM_PARTS } from './bodyLimits';
import { serveBrowserApp } from './browserApp';
import { refuser } from './refusals';
import { addRoutes } from './routes';
import { securityHeaders } from './securityHeaders';

/** For a request to arrive whole. The app gives a photo two minutes. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

export const createHttpServer = (settings: Settings) =>
  Fastify({
    logger: loggerOptions(settings),
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that reaches a stopping instance on an open connection is served like any other.
    return503OnClosing: false,
    frameworkErrors: refuser({}),
  });

/** Many clients name JSON as the type of an action that has no body. */
function allowEmptyJson(http: FastifyInstance) {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}

export async function serveApi(http: FastifyInstance, settings: Settings, options: RouteOptions) {
  const constraints = options.features.flatMap((feature) => Object.entries(feature.constraints ?? {}));
  http.setErrorHandler(refuser(Object.fromEntries(constraints)));
  allowEmptyJson(http);
  const secure = securityHeaders(settings);
  http.addHook('onRequest', (request, response, done) => {
    response.header('x-request-id', request.id);
    secure(request.raw, response.raw, () => done());
  });
  await http.register(multipart, { limits: { parts: MAX_FORM_PARTS, files: 2, fieldSize: MAX_BODY_BYTES } });

  http.get('/healthz', async () => {
    await sql`select 1`.execute(options.newContext().db);
    return { ok: true };
  });
  let description: object | undefined;
  http.get(`${API_PREFIX}/openapi.json`, () => (description ??= openApiDocument(contract)));
  await addRoutes(http, options);
  await serveBrowserApp(http, settings);
}
