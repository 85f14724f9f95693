import type { Feature } from '../platform/feature';

export const checkpoints: Feature = {};
