import { MAX_PHOTO_PX, PHOTO_QUALITY_PERCENT } from '@keyround/core/photos/limits';

export const PHOTO_JPEG_QUALITY = PHOTO_QUALITY_PERCENT / 100;

export interface PixelSize {
  width: number;
  height: number;
}

/** A JPEG within the limits above. Its `uri` is temporary: `PhotoStore.keep` makes it last. */
export interface Photo extends PixelSize {
  uri: string;
}

export interface PhotoLibrary {
  /** Resolves with none if the person cancels, and rejects if a file is not a picture. */
  pick(limit: number): Promise<Photo[]>;
}

/** The size at which a picture is stored. A small one is never enlarged. */
export function storedSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_PHOTO_PX / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
