import type { Feature } from '../platform/feature';
import { write, writeRecord } from '../platform/http/handler';
import { eraseContactPhone } from '../workOrders/eraseContactPhone';
import { getRequestCategories, setRequestCategories } from './categories';
import { rateRequest, replyToRequest } from './conversation';
import { followOrder } from './followOrder';
import { getOwnPlace } from './places';
import { getPoster, issuePoster, revokePoster } from './posters';
import * as publicRequests from './publicRequests';
import { countRequests, getRequest, listRequests } from './readRequests';
import { requestPhotos } from './requestPhotos';
import { editRequest, submitRequest, withdrawRequest } from './submitRequest';
import { attachRequest, convertRequest, rejectRequest } from './triage';

export const requests: Feature = {
  routes: {
    listRequests,
    countRequests,
    getRequest,
    submitRequest: writeRecord(submitRequest, getRequest),
    editRequest: writeRecord(editRequest, getRequest),
    withdrawRequest: writeRecord(withdrawRequest, getRequest),
    convertRequest: writeRecord(convertRequest, getRequest),
    attachRequest: writeRecord(attachRequest, getRequest),
    rejectRequest: writeRecord(rejectRequest, getRequest),
    replyToRequest: writeRecord(replyToRequest, getRequest),
    rateRequest: writeRecord(rateRequest, getRequest),
    addRequestPhoto: requestPhotos.add,
    getRequestPhoto: requestPhotos.get,
    getRequestCategories,
    setRequestCategories: write(setRequestCategories),
    getPoster,
    issuePoster: writeRecord(issuePoster, getPoster),
    revokePoster: writeRecord(revokePoster, getPoster),
    getOwnPlace,
    ...publicRequests,
  },
  on: { 'work_order.status_changed': followOrder, 'user.deleted': eraseContactPhone },
};
