import type { Feature } from '../platform/feature';

export const photos: Feature = {};
