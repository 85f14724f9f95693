import { SECOND_MS } from '@keyround/core/values/time';
import { Readable } from 'node:stream';
import { S3mini } from 's3mini';
import type { BucketSettings } from '../settings';
import { unavailable, type Files } from './files';

/** Under the app's own time-out, so that the person hears why. */
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const KEYS_PER_PAGE = 1000;

const noBucket = () => unavailable(new Error('S3_BUCKET does not exist at S3_ENDPOINT.'));

export function s3Files(settings: BucketSettings): Files {
  const bucket = new S3mini({
    endpoint: `${settings.S3_ENDPOINT.replace(/\/+$/, '')}/${settings.S3_BUCKET}`,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    requestAbortTimeout: REQUEST_TIMEOUT_MS,
  });

  return {
    async put(path, bytes) {
      const response = await bucket.putObject(path, bytes, 'image/jpeg').catch(unavailable);
      await response.body?.cancel();
    },
    async open(path) {
      // Read whole, because the time-out also covers the body, and a phone may take longer than that over a photo.
      const bytes = await bucket.getObjectArrayBuffer(path).catch(unavailable);
      if (bytes) return Readable.from(Buffer.from(bytes), { objectMode: false });
      // s3mini gives null for a missing bucket too, and a wrong setting must not pass for a deleted photo.
      return (await bucket.bucketExists().catch(unavailable)) ? null : noBucket();
    },
    remove: async (path) => void (await bucket.deleteObject(path).catch(unavailable)),
    async *list(folder) {
      let next: string | undefined;
      do {
        const page = await bucket.listObjectsPaged('/', `${folder}/`, KEYS_PER_PAGE, next).catch(unavailable);
        for (const { Key, LastModified } of page?.objects ?? noBucket())
          yield { path: Key, storedAt: LastModified.toISOString() };
        next = page?.nextContinuationToken;
      } while (next);
    },
  };
}
