import { Problem } from '@keyround/core/problems/problem';
import type { Instant } from '@keyround/core/values/time';
import type { Readable } from 'node:stream';

export interface StoredFile {
  path: string;
  storedAt: Instant;
}

/** Where photos are kept. Paths are ours, never a user's. A store that fails throws the `unavailable` problem. */
export interface Files {
  /** Resolves once the bytes are durable. */
  put(path: string, bytes: Buffer): Promise<void>;
  open(path: string): Promise<Readable | null>;
  remove(path: string): Promise<void>;
  /** Every file under a folder, at any depth and in no set order. */
  list(folder: string): AsyncIterable<StoredFile>;
}

export function unavailable(cause: unknown): never {
  throw Object.assign(new Problem('unavailable'), { cause });
}
