// Exports the browser app to dist/, and moves its source maps to source-maps/, which is never served.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

const served = join(import.meta.dirname, 'dist');
const sourceMaps = join(import.meta.dirname, 'source-maps');
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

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
}
