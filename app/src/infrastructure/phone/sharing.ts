import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { NamedFile } from '../../domain/files';

/** Has `write` fill a file of that name, and offers it on the share sheet. */
export async function share({ name, mimeType }: NamedFile, write: (file: File) => unknown) {
  // The file is left for the system to clear, since the receiving app may read it much later.
  const folder = new Directory(Paths.cache, 'exports');
  folder.create({ idempotent: true });
  const file = new File(folder, name.replace(/[^\p{L}\p{N} ._()-]/gu, '-'));
  if (file.exists) file.delete();
  await write(file);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
