import type { Feature } from '../platform/feature';
import { write, writeRecord } from '../platform/http/handler';
import { getAssetReadings, listAssetHistory } from './assetWork';
import { assignWorkOrders, handOverOrders } from './assign';
import { commentOnWorkOrder } from './comments';
import { createWorkOrder } from './createWorkOrder';
import { editWorkOrder, rewordWorkOrder } from './editWorkOrder';
import { followTimeZone } from './followTimeZone';
import { logHours } from './labour';
import { countWorkOrders, listWorkOrders } from './listOrders';
import { eventPhotos, orderPhotos } from './photos';
import { answerStep, setWorkOrderStatus } from './progress';
import { getMyWorkOrders, getOrderWrittenTo, getWorkOrder } from './readOrders';
import { listStockMoves, returnPart, takePart } from './usedParts';

export const workOrders: Feature = {
  routes: {
    listWorkOrders,
    countWorkOrders,
    getMyWorkOrders,
    getWorkOrder,
    listAssetHistory,
    getAssetReadings,
    listStockMoves,
    createWorkOrder: writeRecord(createWorkOrder, getOrderWrittenTo),
    editWorkOrder: writeRecord(editWorkOrder, getWorkOrder),
    rewordWorkOrder: writeRecord(rewordWorkOrder, getOrderWrittenTo),
    assignWorkOrders: write(assignWorkOrders),
    setWorkOrderStatus: writeRecord(setWorkOrderStatus, getOrderWrittenTo),
    commentOnWorkOrder: writeRecord(commentOnWorkOrder, getOrderWrittenTo),
    logHours: writeRecord(logHours, getOrderWrittenTo),
    takePart: writeRecord(takePart, getOrderWrittenTo),
    returnPart: writeRecord(returnPart, getOrderWrittenTo),
    answerStep: writeRecord(answerStep, getOrderWrittenTo),
    addWorkOrderPhoto: orderPhotos.add,
    getWorkOrderPhoto: orderPhotos.get,
    removeWorkOrderPhoto: orderPhotos.remove,
    addOrderEventPhoto: eventPhotos.add,
    getOrderEventPhoto: eventPhotos.get,
  },
  on: {
    'user.deactivated': handOverOrders,
    'user.moved': handOverOrders,
    'site.edited': followTimeZone,
  },
};
