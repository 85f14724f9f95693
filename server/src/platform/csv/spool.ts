import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Duplex } from 'node:stream';

/** Passes on what is written to it by way of a temporary file, so that the writer never waits for the reader. */
export async function openSpool() {
  const path = join(tmpdir(), `keyround-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  // With no name it goes when it is closed, even by a crash.
  await unlink(path);
  let [writtenBytes, readBytes, isWhole] = [0, 0, false];
  let onProgress = () => {};

  async function nextChunk(size: number) {
    while (readBytes === writtenBytes) {
      if (isWhole) return null;
      await new Promise<void>((resolve) => (onProgress = resolve));
    }
    const room = Buffer.allocUnsafe(Math.min(size, writtenBytes - readBytes));
    const { bytesRead } = await file.read(room, 0, room.length, readBytes);
    readBytes += bytesRead;
    return room.subarray(0, bytesRead);
  }

  return new Duplex({
    write(chunk: Buffer, _encoding, done) {
      file.appendFile(chunk).then(() => {
        writtenBytes += chunk.length;
        onProgress();
        done();
      }, done);
    },
    final(done) {
      isWhole = true;
      onProgress();
      done();
    },
    read(size) {
      nextChunk(size).then(
        (chunk) => this.push(chunk),
        (error: Error) => this.destroy(error),
      );
    },
    destroy(error, done) {
      file.close().then(() => done(error), done);
    },
  });
}
