import type { Feature } from '../platform/feature';

export const requests: Feature = {};
