import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 300;

/** Starts Expo for one of the dev entry points, and resolves when it answers. */
export async function startBundler(entry: 'browser' | 'phone', port: number, serverUrl: string) {
  const bundler = spawn(`npm start --silent --workspace dev/${entry} -- --port ${port}`, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl },
  });
  bundler.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => bundler.kill());
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) await sleep(POLL_MS);
}
