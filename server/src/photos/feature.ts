import type { Feature } from '../platform/feature';
import { deletePhotoFiles } from './removePhotos';

export const photos: Feature = { jobs: { deletePhotoFiles } };
