import type { Feature } from '../platform/feature';
import { write, writeRecord } from '../platform/http/handler';
import { listCoverCandidates } from './candidates';
import { getShiftGap, listShiftGaps } from './readGaps';
import { coverShift, dismissShiftGaps } from './settleGap';
import { followLeave, followRemovedShifts, followStays, noticeGaps } from './watchGaps';

export const cover: Feature = {
  routes: {
    listShiftGaps,
    getShiftGap,
    listCoverCandidates,
    coverShift: writeRecord(coverShift, getShiftGap),
    dismissShiftGaps: write(dismissShiftGaps),
  },
  on: { 'shifts.held': followStays, 'leave.changed': followLeave, 'roster.changed': followRemovedShifts },
  sweeps: { noticeGaps: { everyMinutes: 1, run: noticeGaps } },
};
