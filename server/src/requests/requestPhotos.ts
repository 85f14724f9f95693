import { photoHandlers } from '../photos/photoHandlers';
import { carryPhotos } from '../workOrders/origins';
import { announceRequest } from './events';
import { findRequest, lockRequest } from './visibleRequests';

export const requestPhotos = photoHandlers('request', {
  read: findRequest,
  write: lockRequest,
  async changed(ctx, request, photoId) {
    await carryPhotos(ctx, 'request', request, photoId);
    await announceRequest(ctx, request);
  },
});
