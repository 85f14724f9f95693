import type { FilePart } from './storage';

export interface NamedFile {
  /** With its extension. */
  name: string;
  mimeType: string;
}

export interface PickedDocument {
  name: string;
  bytes: number | null;
  part: FilePart;
}

/** The server answered a download with an error. After a 401, refresh the token and try again. */
export class DownloadRefused extends Error {
  constructor(readonly status: number) {
    super(`The server refused the download with status ${status}.`);
  }
}

/** Phones hand a file to the share sheet, and browsers to their downloads. */
export interface Files {
  save(file: NamedFile & { content: string | Uint8Array<ArrayBuffer> }): Promise<void>;
  download(file: NamedFile & { url: string; accessToken: string }): Promise<void>;
  /** Opens the share sheet or, in a browser that has none, copies the address. Cancelling is no failure. */
  shareLink(url: string): Promise<'shared' | 'copied'>;
  /** Resolves with null if the person cancels. Extensions start with a dot. */
  pickDocument(accept: { mimeTypes: string[]; extensions: string[] }): Promise<PickedDocument | null>;
}
