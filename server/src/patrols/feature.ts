import type { Feature } from '../platform/feature';

export const patrols: Feature = {};
