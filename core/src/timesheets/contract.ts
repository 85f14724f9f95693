import type { Endpoints } from '../api/endpoint';

export const timesheetEndpoints = {} as const satisfies Endpoints;
