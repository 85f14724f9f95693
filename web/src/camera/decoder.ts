import { whenLoaded } from '@keyround/app/src/utils/whenLoaded';

/** Fetches the decoder while there is still a signal. */
export const preloadDecoder = () => whenLoaded(async () => (await import('./zxing')).loadDecoder());

export const readCode = async (frame: ImageData) => (await import('./zxing')).readCode(frame);
