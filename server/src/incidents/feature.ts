import type { Feature } from '../platform/feature';

export const incidents: Feature = {};
