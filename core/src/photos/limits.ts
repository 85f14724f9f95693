export const MAX_PHOTOS = 5;
/** Of the longer side. */
export const MAX_PHOTO_PX = 1600;
export const PHOTO_QUALITY_PERCENT = 70;

// The app sends far less. These leave room for another program that sends a camera's original.
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 64;
