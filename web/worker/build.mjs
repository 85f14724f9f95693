import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

const WORKER = 'service-worker.js';

/** Adds to an exported app the worker that keeps every file of it. */
export function buildServiceWorker(served) {
  const files = readdirSync(served, { recursive: true })
    .filter((file) => file !== WORKER && !/\.(gz|br)$/.test(file) && statSync(join(served, file)).isFile())
    .sort()
    .map((file) => ({
      url: `/${file.replaceAll(sep, '/')}`,
      // A file with a hash in its name needs no revision, and so comes from the browser's cache if it is there.
      revision: /[0-9a-f]{32}/.test(file)
        ? null
        : createHash('sha256')
            .update(readFileSync(join(served, file)))
            .digest('hex'),
    }));
  return build({
    entryPoints: [join(import.meta.dirname, 'serviceWorker.ts')],
    outfile: join(served, WORKER),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { RELEASE_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
