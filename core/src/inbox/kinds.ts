import { attendanceKinds } from './kinds/attendance';
import { faultKinds } from './kinds/faults';
import type { KindOfNotice } from './kinds/kind';
import { patrolKinds } from './kinds/patrols';
import { presenceKinds } from './kinds/presence';
import { requestKinds } from './kinds/requests';
import { workKinds } from './kinds/work';

export const noticeKinds = {
  ...workKinds,
  ...attendanceKinds,
  ...presenceKinds,
  ...patrolKinds,
  ...faultKinds,
  ...requestKinds,
};

export type NoticeKind = keyof typeof noticeKinds;

export const noticeKindNames = Object.keys(noticeKinds) as NoticeKind[];
export const kindOfNotice = (kind: NoticeKind): KindOfNotice => noticeKinds[kind];
