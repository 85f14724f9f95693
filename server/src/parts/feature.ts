import type { Feature } from '../platform/feature';

export const parts: Feature = {};
