import { MAX_PHOTO_MEGAPIXELS, MAX_PHOTO_PX, PHOTO_QUALITY_PERCENT } from '@keyround/core/photos/limits';
import { Problem } from '@keyround/core/problems/problem';
import sharp from 'sharp';

/** How a JPEG, PNG or WebP begins. sharp would also parse SVG and more, which no camera makes. */
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// No picture is read twice.
sharp.cache(false);

function notAnImage(): never {
  throw new Problem('not_an_image');
}

/** A write's `prepareUpload`: gives an upright JPEG of the stored size, with no metadata. */
export async function preparePhoto(bytes: Buffer) {
  if (!SIGNATURE.test(bytes.toString('latin1', 0, 12))) notAnImage();
  // Some cameras write JPEGs that decode with a harmless warning.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(notAnImage);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new Problem('too_many_pixels', { limit: MAX_PHOTO_MEGAPIXELS });
  }
  return image
    .resize(MAX_PHOTO_PX, MAX_PHOTO_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_QUALITY_PERCENT })
    .toBuffer()
    .catch(notAnImage);
}
