import type { Feature } from '../platform/feature';

export const roster: Feature = {};
