import { DAILY, type Feature } from '../platform/feature';
import { deleteOrphanedFiles } from './orphanedFiles';
import { deletePhotoFiles } from './removePhotos';

export const photos: Feature = {
  jobs: { deletePhotoFiles },
  sweeps: { deleteOrphanedFiles: { everyMinutes: DAILY, run: deleteOrphanedFiles } },
};
