import type { Feature } from '../platform/feature';
import { writeRecord } from '../platform/http/handler';
import { listAssignees } from './assignees';
import { endEvacuation, markEvacuee, startEvacuation } from './evacuate';
import { listOnSite } from './onSite';
import { getEvacuation, getMyEvacuations, listEvacuations } from './readEvacuations';

export const rollCall: Feature = {
  routes: {
    listOnSite,
    listAssignees,
    startEvacuation: writeRecord(startEvacuation, getEvacuation),
    markEvacuee: writeRecord(markEvacuee, getEvacuation),
    endEvacuation: writeRecord(endEvacuation, getEvacuation),
    getEvacuation,
    getMyEvacuations,
    listEvacuations,
  },
  neverLimited: ['listOnSite', 'startEvacuation', 'markEvacuee', 'getEvacuation', 'getMyEvacuations'],
};
