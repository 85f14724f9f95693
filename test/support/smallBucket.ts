import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const bucketAt = (host) => ({
  FILES_DIR: '',
  S3_ENDPOINT: `http://${host}`,
  S3_BUCKET: 'photos',
  S3_ACCESS_KEY_ID: 'any',
  S3_SECRET_ACCESS_KEY: 'any',
});

/** Just enough of S3 to fill up. It checks no signature: `test/services` runs the adapter on a real server. */
export async function startSmallBucket() {
  const objects = new Map();
  const bucket = { objects, capacity: Infinity };
  const http = createServer(async (request, response) => {
    const { method, url } = request;
    const bytes = await buffer(request).catch(() => null);
    if (method === 'GET' || !bytes)
      return response.writeHead(objects.has(url) ? 200 : 404).end(objects.get(url));
    if (method === 'PUT' && objects.size >= bucket.capacity) return response.writeHead(507).end();
    if (method === 'PUT') objects.set(url, bytes);
    response.end();
  });
  // Closing an idle connection just as a busy client takes it again would look like a failure of the store.
  http.keepAliveTimeout = 0;
  await once(http.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(bucket, {
    settings: bucketAt(`127.0.0.1:${http.address().port}`),
    stop: () => http.close().closeAllConnections(),
  });
}
