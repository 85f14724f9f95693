import type { Feature } from '../platform/feature';

export const timesheets: Feature = {};
