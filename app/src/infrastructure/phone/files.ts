import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform, Share } from 'react-native';
import { DownloadRefused, type Files } from '../../domain/files';
import { share } from './sharing';

/** expo-file-system tells the status only in its message, with a colon on Android and without on iOS. */
function withStatus(error: unknown): never {
  const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
  throw status ? new DownloadRefused(Number(status)) : error;
}

export const files: Files = {
  save: ({ content, ...named }) =>
    share(named, (file) => {
      file.create();
      file.write(content);
    }),
  download: ({ url, accessToken, ...named }) =>
    share(named, (file) =>
      File.downloadFileAsync(url, file, { headers: { Authorization: `Bearer ${accessToken}` } }).catch(
        withStatus,
      ),
    ),
  shareLink: (url) => Share.share({ message: url }).then(() => 'shared'),
  async pickDocument({ mimeTypes }) {
    // Android's providers disagree on the type of a CSV file, and grey out any that is not listed.
    const { assets } = await getDocumentAsync({ type: Platform.OS === 'android' ? '*/*' : mimeTypes });
    if (!assets?.[0]) return null;
    const { uri, name, size, mimeType } = assets[0];
    return { name, bytes: size ?? null, part: { uri, name, type: mimeType ?? 'application/octet-stream' } };
  },
};
