import type { Feature } from '../platform/feature';

export const attendance: Feature = {};
