import type { Feature } from '../platform/feature';

export const alerts: Feature = {};
