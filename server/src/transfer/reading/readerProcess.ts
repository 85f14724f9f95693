import { Problem } from '@keyround/core/problems/problem';
import { MINUTE_MS } from '@keyround/core/values/time';
import { spawn, type ChildProcess } from 'node:child_process';
import { on } from 'node:events';
import pLimit from 'p-limit';
import type { Context } from '../../platform/context';
import type { FileToRead, Reading } from './readFile';
import type { ReaderMessage } from './sheetReader';

const MAX_HEAP_MB = 1024;
const MAX_READING_MS = MINUTE_MS;
/** A preview is usually followed by more, and by the import itself. */
const KEPT_IDLE_MS = MINUTE_MS;

/**
 * Reads files one at a time in a process of its own. Parsing would otherwise hold up every request, and a small
 * workbook can ask for more memory than there is.
 */
export function createReader() {
  const inTurn = pLimit(1);
  let child: ChildProcess | undefined;
  let deadline: NodeJS.Timeout | undefined;

  function stop() {
    clearTimeout(deadline);
    child?.kill('SIGKILL');
    child = undefined;
  }

  function stopAfter(ms: number) {
    clearTimeout(deadline);
    deadline = setTimeout(stop, ms).unref();
  }

  async function read({ sheetReader }: Context, file: FileToRead): Promise<Reading> {
    if (!child?.connected) {
      child = spawn(process.execPath, [`--max-old-space-size=${MAX_HEAP_MB}`, ...sheetReader], {
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
        serialization: 'advanced',
      });
    }
    const reader = child;
    const rows: Reading['rows'] = [];
    stopAfter(MAX_READING_MS);
    try {
      const messages = on(reader, 'message', { close: ['exit'] }) as AsyncIterable<[ReaderMessage]>;
      // A send fails only when the process has gone, which ends the loop below.
      reader.send(file, () => {});
      for await (const [message] of messages) {
        if ('refused' in message) throw new Problem(message.refused.code, message.refused.details);
        if ('finished' in message) return { ...message.finished, rows };
        rows.push(...message.rows);
      }
      // A signal ends it when its time or memory runs out.
      throw reader.signalCode
        ? new Problem('file_too_demanding')
        : new Error('The spreadsheet reader failed.');
    } finally {
      stopAfter(KEPT_IDLE_MS);
    }
  }

  return { read: (ctx: Context, file: FileToRead) => inTurn(read, ctx, file), stop };
}

export type Reader = ReturnType<typeof createReader>;
