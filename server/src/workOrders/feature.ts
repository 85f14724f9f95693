import type { Feature } from '../platform/feature';

export const workOrders: Feature = {};
