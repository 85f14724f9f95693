// Exports the browser app to dist/, and moves its source maps to source-maps/, which is never served.
import { build } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, constants, gzipSync } from 'node:zlib';
import { buildServiceWorker } from './worker/build.mjs';

const served = join(import.meta.dirname, 'dist');
const sourceMaps = join(import.meta.dirname, 'source-maps');
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

// Expo's minifier and Brotli's top quality take longer than the rest of the build, so a build for tests does without them.
const { smallest } = parseArgs({ options: { smallest: { type: 'boolean' } } }).values;
const params = { [constants.BROTLI_PARAM_QUALITY]: smallest ? constants.BROTLI_MAX_QUALITY : 4 };

/** The server sends these as they are. */
async function compressBeside(path) {
  const content = readFileSync(path);
  writeFileSync(`${path}.gz`, gzipSync(content));
  writeFileSync(`${path}.br`, await promisify(brotliCompress)(content, { params }));
}

const { status } = spawnSync(
  process.execPath,
  [expo, 'export', '--platform', 'web', '--source-maps', 'external', ...(smallest ? [] : ['--no-minify'])],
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
const filesLike = (pattern) =>
  readdirSync(served, { recursive: true })
    .filter((file) => pattern.test(file))
    .map((file) => join(served, file));
for (const path of filesLike(/\.map$/)) renameSync(path, join(sourceMaps, basename(path)));
if (!smallest)
  await build({
    entryPoints: filesLike(/\.js$/),
    outbase: served,
    outdir: served,
    allowOverwrite: true,
    minify: true,
    logLevel: 'error',
  });
await buildServiceWorker(served);
await Promise.all(filesLike(/\.(js|wasm|ico)$/).map(compressBeside));
