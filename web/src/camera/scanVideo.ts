import { trackSightings } from '@keyround/app/src/infrastructure/common/sightings';
import { readCode } from './decoder';

const FRAME_PAUSE_MS = 100;
const FAILURE_PAUSE_MS = 1000;
const FAILURES_BEFORE_TELLING = 5;

/** Reads codes from a playing video until the returned function is called. */
export function scanVideo(video: HTMLVideoElement, onCode: (text: string) => void, onFailure: () => void) {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });
  const isNew = trackSightings();
  let stopped = false;
  let failures = 0;

  async function readFrame() {
    const { videoWidth: width, videoHeight: height } = video;
    if (!context || !width) return null;
    Object.assign(canvas, { width, height });
    context.drawImage(video, 0, 0);
    return readCode(context.getImageData(0, 0, width, height));
  }

  async function step() {
    if (stopped) return;
    let text = null;
    try {
      text = await readFrame();
      failures = 0;
    } catch {
      failures += 1;
    }
    if (stopped) return;
    setTimeout(() => void step(), failures ? FAILURE_PAUSE_MS : FRAME_PAUSE_MS);
    if (failures === FAILURES_BEFORE_TELLING) onFailure();
    if (text && isNew(text)) onCode(text);
  }

  void step();
  return () => void (stopped = true);
}
