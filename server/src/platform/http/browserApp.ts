import fastifyStatic from '@fastify/static';
import { Problem } from '@keyround/core/problems/problem';
import type { FastifyInstance } from 'fastify';
import { BROWSER_APP_DIR } from '../paths';
import type { Settings } from '../settings';

const HASH_IN_NAME = /[.-][0-9a-f]{32}\./;
const NOT_A_SCREEN = /^\/(api|_expo|assets)\//;

function cacheControlOf(path: string) {
  if (HASH_IN_NAME.test(path)) return 'public, max-age=31536000, immutable';
  // A browser would otherwise ask for the tab's icon again with each screen that is opened.
  return /favicon\.\w+/.test(path) ? 'public, max-age=86400' : 'no-cache';
}

export async function serveBrowserApp(http: FastifyInstance, settings: Settings) {
  http.get('/config.json', () => ({ google_maps_key: settings.GOOGLE_MAPS_KEY ?? null }));
  await http.register(fastifyStatic, {
    root: BROWSER_APP_DIR,
    preCompressed: true,
    // In development the bundler serves the app, and this folder may not exist.
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      void response.headers({
        'cache-control': cacheControlOf(path),
        'permissions-policy': 'camera=(self), geolocation=(self), microphone=()',
      }),
  });
  // Every screen has a URL, and the app finds the screen itself.
  http.setNotFoundHandler((request, response) => {
    if (request.method !== 'GET' || NOT_A_SCREEN.test(request.url)) throw new Problem('not_found');
    return response.sendFile('index.html');
  });
}
