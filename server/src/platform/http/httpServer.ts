import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { contract } from '@keyround/core/api/contract';
import { API_PREFIX } from '@keyround/core/api/endpoint';
import { openApiDocument } from '@keyround/core/api/openApi';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Settings } from '../settings';
import { serveBrowserApp } from './browserApp';
import { refuser } from './refusals';
import { addRoutes, type RouteOptions } from './routes';
import { securityHeaders } from './securityHeaders';

const MAX_BODY_BYTES = 256 * 1024;
const MAX_FORM_PARTS = 20;

export const createHttpServer = (settings: Settings) =>
  Fastify({
    logger: { level: settings.LOG_LEVEL },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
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
  await http.register(helmet, securityHeaders(settings));
  await http.register(multipart, { limits: { parts: MAX_FORM_PARTS, files: 2, fieldSize: MAX_BODY_BYTES } });

  http.get('/healthz', async () => {
    await sql`select 1`.execute(options.newContext().db);
    return { ok: true };
  });
  let description: object | undefined;
  http.get(`${API_PREFIX}/openapi.json`, () => (description ??= openApiDocument(contract)));
  addRoutes(http, options);
  await serveBrowserApp(http, settings);
}
