import type { KindOfNotice } from './kinds/kind';
import { requestKinds } from './kinds/requests';
import { securityKinds } from './kinds/security';

export const noticeKinds = { ...securityKinds, ...requestKinds };

export type NoticeKind = keyof typeof noticeKinds;

export const noticeKindNames = Object.keys(noticeKinds) as NoticeKind[];
export const kindOfNotice = (kind: NoticeKind): KindOfNotice => noticeKinds[kind];
