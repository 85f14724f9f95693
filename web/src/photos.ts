import {
  PHOTO_JPEG_QUALITY,
  storedSize,
  type Photo,
  type PhotoLibrary,
  type PixelSize,
} from '@keyround/app/src/domain/photo';
import { chooseFiles } from './chooseFiles';

export async function toPhoto(source: CanvasImageSource, sourceSize: PixelSize): Promise<Photo> {
  const size = storedSize(sourceSize);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no memory left for a picture.');
  // JPEG would turn transparency black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, size.width, size.height);
  const jpeg = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', PHOTO_JPEG_QUALITY),
  );
  if (!jpeg) throw new Error('The browser could not encode the picture.');
  return { uri: URL.createObjectURL(jpeg), ...size };
}

export const photoLibrary: PhotoLibrary = {
  async pick(limit) {
    const chosen = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
    const photos = [];
    // One at a time: a decoded photo can take 200 MB.
    for (const file of chosen.slice(0, limit)) {
      const bitmap = await createImageBitmap(file);
      photos.push(await toPhoto(bitmap, bitmap).finally(() => bitmap.close()));
    }
    return photos;
  },
};
