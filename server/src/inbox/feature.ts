import type { Feature } from '../platform/feature';

export const inbox: Feature = {};
