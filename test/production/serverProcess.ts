import { freePort } from '@keyround/dev/server/freePort';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished } from 'vitest';

/** The production entry point in a process of its own, until the test ends. Rejects with its output if it won't start. */
export async function startProcess(settings) {
  const PORT = await freePort();
  const url = `http://127.0.0.1:${PORT}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: { ...process.env, ...settings, HOST: '127.0.0.1', PORT, PUBLIC_URL: url },
  });
  const instance = { url, log: '', errors: '', isRunning: true };
  child.stdout.on('data', (text) => (instance.log += text));
  child.stderr.on('data', (text) => (instance.errors += text));
  const exited = once(child, 'close').finally(() => (instance.isRunning = false));

  /** Resolves with the exit code. */
  async function end(signal) {
    child.kill(signal);
    return (await exited)[0];
  }
  onTestFinished(() => end('SIGKILL'));

  while (!(await fetch(`${url}/healthz`).catch(() => null))?.ok) {
    if (!instance.isRunning) throw new Error(instance.errors);
    await sleep(100);
  }
  return Object.assign(instance, { end });
}
