// Exports the browser app to dist/, and moves its source maps to source-maps/, which is never served.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildServiceWorker } from './worker/build.mjs';

const served = join(import.meta.dirname, 'dist');
const sourceMaps = join(import.meta.dirname, 'source-maps');
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

/** The server sends these as they are. Brotli's top qualities would take longer than the rest of the build. */
function compressBeside(path) {
  const content = readFileSync(path);
  writeFileSync(`${path}.gz`, gzipSync(content));
  writeFileSync(
    `${path}.br`,
    brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } }),
  );
}

const { status } = spawnSync(
  process.execPath,
  [expo, 'export', '--platform', 'web', '--source-maps', 'external'],
  {
    cwd: import.meta.dirname,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: 'inherit',
  },
);
if (status !== 0) process.exit(status ?? 1);

rmSync(join(served, 'metadata.json'));
rmSync(sourceMaps, { recursive: true, force: true });
mkdirSync(sourceMaps);
for (const file of readdirSync(served, { recursive: true })) {
  if (file.endsWith('.map')) renameSync(join(served, file), join(sourceMaps, basename(file)));
  else if (/\.(js|wasm)$/.test(file)) compressBeside(join(served, file));
}
await buildServiceWorker(served);
