import helmet from 'helmet';
import type { Settings } from '../settings';

const GOOGLE_MAPS_HOSTS = [
  'https://*.googleapis.com',
  'https://*.gstatic.com',
  'https://*.google.com',
  'https://*.googleusercontent.com',
];

/** Helmet itself, because Fastify's plugin for it works out the whole policy again for every request. */
export function securityHeaders(settings: Settings) {
  const maps = settings.GOOGLE_MAPS_KEY ? GOOGLE_MAPS_HOSTS : [];
  return helmet({
    // A Maps key is restricted by the origin that uses it.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...maps],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'", ...maps],
        imgSrc: ["'self'", 'blob:', 'data:', ...maps],
        connectSrc: ["'self'", settings.PUBLIC_URL.replace(/^http/, 'ws'), 'blob:', 'data:', ...maps],
        fontSrc: ["'self'", ...maps],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}
