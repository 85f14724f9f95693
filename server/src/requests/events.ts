import type { RequestStep } from '@keyround/core/requests/records';
import { emit, type Context } from '../platform/context';
import type { RequestRow } from './visibleRequests';

declare module '../platform/events' {
  interface Events {
    /** Raised for each entry on a request's timeline. `actorId` is null for a sender with no account. */
    'request.stepped': {
      request: RequestRow;
      kind: RequestStep['kind'];
      note: string;
      actorId: string | null;
    };
    'request.made_urgent': { request: RequestRow; actorId: string | null };
    'request.rated': { request: RequestRow; rating: number };
  }
}

export const announceRequest = (ctx: Context, request: RequestRow) =>
  emit(ctx, 'record.changed', {
    type: 'request',
    id: request.id,
    orgId: request.org_id,
    siteId: request.site_id,
    alsoUsers: [request.requester_id],
  });
