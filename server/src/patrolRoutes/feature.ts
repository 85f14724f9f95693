import type { Feature } from '../platform/feature';

export const patrolRoutes: Feature = {};
