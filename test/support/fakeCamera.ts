import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
/** The app takes a code for a new scan once it has been out of view for two seconds. */
const OUT_OF_VIEW_MS = 2600;

const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
const blankWall = Buffer.alloc(WIDTH * HEIGHT, 170);

const brightnessOf = (picture: Buffer) =>
  sharp(picture)
    .flatten({ background: 'white' })
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();

/**
 * A camera for one Chromium, launched with `launchArgs`. Chromium plays a one-frame film in a loop, and rewriting
 * that frame in place changes what an open scanner sees. The context still needs the `camera` permission.
 */
export function createFakeCamera() {
  const folder = mkdtempSync(join(tmpdir(), 'keyround-camera-'));
  const film = join(folder, 'camera.y4m');
  const write = (frame: Buffer, flag = 'r+') =>
    writeFileSync(film, Buffer.concat([header, frame, noColour]), { flag });
  write(blankWall, 'w');

  const leftViewAt = new Map<string, number>();
  let inView: string | null = null;

  function clear() {
    write(blankWall);
    if (inView) leftViewAt.set(inView, performance.now());
    inView = null;
  }

  /** Each call is a scan of its own: a picture shown just before is first kept out of view for long enough. */
  async function showPicture(picture: Buffer) {
    const frame = await brightnessOf(picture);
    const identity = picture.toString('base64');
    clear();
    await pause(Math.max(0, (leftViewAt.get(identity) ?? -Infinity) + OUT_OF_VIEW_MS - performance.now()));
    write(frame);
    inView = identity;
  }

  return {
    launchArgs: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ],
    show: async (text: string) => showPicture(await QRCode.toBuffer(text, { width: HEIGHT, margin: 16 })),
    showPicture,
    clear,
    dispose: () => rmSync(folder, { recursive: true, force: true }),
  };
}
