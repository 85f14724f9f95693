import type { Feature } from '../platform/feature';

export const tags: Feature = {};
