export interface SecretStore {
  get(key: string): Promise<string | null>;
  /** Resolves once the value is on disk, and rejects if it could not be written. */
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface KeyValueStore extends SecretStore {
  keys(prefix: string): Promise<string[]>;
  /** Tells of keys that another tab wrote or removed. Returns the way to stop. */
  onChangeElsewhere(listener: (key: string) => void): () => void;
}

/** What `FormData` takes as a file: a Blob in browsers, a file's address on phones. */
export type FilePart = Blob | { uri: string; name: string; type: string };

/** Photos that wait to be sent. They outlive the app's process and the system's cache clearing. */
export interface PhotoStore {
  /** Copies the picture at `uri` into the store. */
  keep(key: string, uri: string): Promise<void>;
  /** An address that `Image` can show. */
  uriOf(key: string): Promise<string>;
  remove(key: string): Promise<void>;
  /** The picture at `uri`, kept or just taken, ready to upload. */
  asPart(uri: string): Promise<FilePart>;
}
