import type { Feature } from '../platform/feature';
import { writeRecord } from '../platform/http/handler';
import { attendanceNews } from './news/attendance';
import { faultNews } from './news/faults';
import { patrolNews } from './news/patrols';
import { requestNews } from './news/requests';
import { workNews } from './news/work';
import { getMyInbox, listNotices } from './readInbox';
import { emptyInbox, forgetOldNotices, markNoticesRead, muteNotices } from './tendInbox';

export const inbox: Feature = {
  routes: {
    listNotices,
    getMyInbox,
    markNoticesRead: writeRecord(markNoticesRead, getMyInbox),
    muteNotices: writeRecord(muteNotices, getMyInbox),
  },
  on: {
    ...workNews,
    ...attendanceNews,
    ...patrolNews,
    ...faultNews,
    ...requestNews,
    'user.deleted': emptyInbox,
  },
  sweeps: { forgetOldNotices: { everyMinutes: 60, run: forgetOldNotices } },
};
