import type { Feature } from '../platform/feature';
import { writeRecord } from '../platform/http/handler';
import { createCheckpoint } from './createCheckpoint';
import { editCheckpoint, replaceCheckpointLabel } from './editCheckpoint';
import { getCheckpoint, listCheckpoints } from './readCheckpoints';

export const checkpoints: Feature = {
  routes: {
    listCheckpoints,
    getCheckpoint,
    createCheckpoint: writeRecord(createCheckpoint, getCheckpoint),
    editCheckpoint: writeRecord(editCheckpoint, getCheckpoint),
    replaceCheckpointLabel: writeRecord(replaceCheckpointLabel, getCheckpoint),
  },
};
