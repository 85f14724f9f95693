import type { Readable } from 'node:stream';

/** A reply that is a file. */
export class Download {
  readonly content: Buffer | Readable;
  readonly headers: Record<string, string>;

  constructor(content: Buffer | Readable, headers: Record<string, string> = {}) {
    this.content = content;
    this.headers = headers;
  }
}
