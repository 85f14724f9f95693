// Exports the Android and iOS JavaScript bundles, with their source maps, to dist/. It needs no native SDK.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
// The Hermes compiler for Linux is built for x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const { status } = spawnSync(process.execPath, [expo, 'export', '--source-maps', 'external', ...bytecode], {
  cwd: import.meta.dirname,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
