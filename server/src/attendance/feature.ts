import { isStaff } from '@keyround/core/access/roles';
import { preparePhoto } from '../photos/preparePhoto';
import type { Feature } from '../platform/feature';
import { writeRecord } from '../platform/http/handler';
import { getBoardCounts, listBoard } from './board';
import { approveClaim, claimTime, rejectClaim } from './claims';
import { rememberFence } from './fences';
import { approveStay, cancelStay, correctStay, recordStay, signOffSite } from './managerEntries';
import { followRoster } from './matchRecords';
import { getCorrection, listCorrections } from './readCorrections';
import { getAttendance, listAttendance } from './readRecords';
import { getMyAttendance, getStay, listStays } from './readStays';
import { recordAttendance } from './recordAttendance';
import { deleteOldSelfies, deleteSelfiesOf, getSelfie } from './selfies';

export const attendance: Feature = {
  routes: {
    recordAttendance: { ...writeRecord(recordAttendance, getAttendance), prepareUpload: preparePhoto },
    listAttendance,
    getAttendance,
    getSelfie,
    getMyAttendance,
    listStays,
    getStay,
    listBoard,
    getBoardCounts,
    claimTime: writeRecord(claimTime, getCorrection),
    listCorrections,
    getCorrection,
    approveClaim: writeRecord(approveClaim, getCorrection),
    rejectClaim: writeRecord(rejectClaim, getCorrection),
    recordStay: writeRecord(recordStay, getStay),
    correctStay: writeRecord(correctStay, getStay),
    approveStay: writeRecord(approveStay, getStay),
    cancelStay: writeRecord(cancelStay, getStay),
  },
  on: {
    'site.edited': rememberFence,
    'roster.changed': followRoster,
    'user.deactivated': signOffSite,
    'user.moved': (ctx, change) => isStaff(change.post.role) || signOffSite(ctx, change),
    'user.deleted': deleteSelfiesOf,
  },
  constraints: { one_open_stay: 'already_checked_in', stay_runs_forward: 'out_before_in' },
  sweeps: { deleteOldSelfies: { everyMinutes: 30, run: deleteOldSelfies } },
};
