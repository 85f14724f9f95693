import { DownloadRefused, type Files } from '@keyround/app/src/domain/files';
import { MINUTE_MS } from '@keyround/core/values/time';
import { chooseFiles } from './chooseFiles';

function handOver(name: string, content: Blob) {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only after the person has confirmed.
  setTimeout(() => URL.revokeObjectURL(href), 5 * MINUTE_MS);
}

export const files: Files = {
  save: ({ name, mimeType, content }) =>
    Promise.resolve(handOver(name, new Blob([content], { type: mimeType }))),
  async download({ name, url, accessToken }) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${accessToken}` } });
    if (!response.ok) throw new DownloadRefused(response.status);
    handOver(name, await response.blob());
  },
  async shareLink(url) {
    if (typeof navigator.share !== 'function') return navigator.clipboard.writeText(url).then(() => 'copied');
    await navigator.share({ url }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  },
  async pickDocument({ mimeTypes, extensions }) {
    const [file] = await chooseFiles({ accept: [...mimeTypes, ...extensions].join(), multiple: false });
    return file ? { name: file.name, bytes: file.size, part: file } : null;
  },
};
