import type { Endpoints } from '../api/endpoint';

export const attendanceEndpoints = {} as const satisfies Endpoints;
