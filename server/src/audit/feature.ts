import type { Feature } from '../platform/feature';

export const audit: Feature = {};
