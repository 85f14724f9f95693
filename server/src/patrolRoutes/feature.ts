import type { Feature } from '../platform/feature';
import { writeRecord } from '../platform/http/handler';
import { createRoute } from './createRoute';
import { editRoute } from './editRoute';
import { getRoute, listRoutes } from './readRoutes';
import { republishRoutesWith } from './versions';

export const patrolRoutes: Feature = {
  routes: {
    listRoutes,
    getRoute,
    createRoute: writeRecord(createRoute, getRoute),
    editRoute: writeRecord(editRoute, getRoute),
  },
  on: { 'checkpoint.edited': republishRoutesWith },
};
