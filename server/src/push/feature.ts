import type { Feature } from '../platform/feature';

export const push: Feature = {};
