import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PHOTO_JPEG_QUALITY, storedSize, type Photo, type PhotoLibrary } from '../../domain/photo';

export async function toPhoto(sourceUri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Native bitmaps are far larger than the garbage collector believes.
  const held: { release(): void }[] = [context];
  try {
    // Measured upright: the size that a picker reports may be 0, or from before rotation.
    let image = await context.renderAsync();
    held.push(image);
    const size = storedSize(image);
    if (size.width !== image.width || size.height !== image.height) {
      image = await context.resize(size).renderAsync();
      held.push(image);
    }
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    held.forEach((each) => each.release());
  }
}

export const photoLibrary: PhotoLibrary = {
  async pick(limit) {
    // To the picker, a limit of 0 means none.
    if (limit < 1) return [];
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    const picked = [];
    // Older Android pickers ignore the limit.
    for (const { uri } of assets?.slice(0, limit) ?? []) picked.push(await toPhoto(uri));
    return picked;
  },
};
