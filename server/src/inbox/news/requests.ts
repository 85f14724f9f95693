import type { Feature } from '../../platform/feature';

export const requestNews: Feature['on'] = {};
