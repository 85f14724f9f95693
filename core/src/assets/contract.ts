import type { Endpoints } from '../api/endpoint';

export const assetEndpoints = {} as const satisfies Endpoints;
