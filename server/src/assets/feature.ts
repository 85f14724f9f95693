import type { Feature } from '../platform/feature';

export const assets: Feature = {};
