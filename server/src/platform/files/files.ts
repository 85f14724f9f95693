import type { Readable } from 'node:stream';

/** Where photos are kept. Paths are ours, never a user's. A store that fails throws the `unavailable` problem. */
export interface Files {
  /** Resolves once the bytes are durable. */
  put(path: string, bytes: Buffer): Promise<void>;
  open(path: string): Promise<Readable | null>;
  remove(path: string): Promise<void>;
}
