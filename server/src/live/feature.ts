import type { Feature } from '../platform/feature';

export const live: Feature = {};
