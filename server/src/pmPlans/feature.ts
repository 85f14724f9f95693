import type { Feature } from '../platform/feature';

export const pmPlans: Feature = {};
