import { isManager } from '@keyround/core/access/roles';
import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { isRatingFinal } from '@keyround/core/requests/records';
import { emit, type Context, type MemberContext } from '../platform/context';
import { announceRequest } from './events';
import { addStep } from './timeline';
import { lockRequest, updateRequest, type RequestRow } from './visibleRequests';

export async function replyToRequest(ctx: MemberContext, input: Received<'replyToRequest'>) {
  const { id, note, corrects_id } = input;
  const kind = isManager(ctx.caller.role) ? 'team_reply' : 'requester_reply';
  await addStep(ctx, await lockRequest(ctx, { id }), { kind, note, corrects_id, actorId: ctx.caller.id });
  return id;
}

export async function recordRating(
  ctx: Context,
  before: RequestRow,
  given: Pick<Received<'rateRequest'>, 'rating' | 'feedback'>,
) {
  const { rating } = given;
  const feedback = given.feedback === '' ? null : (given.feedback ?? null);
  if (before.status !== 'resolved') throw new Problem('not_resolved');
  if (before.rating === rating && before.feedback === feedback) return;
  if (isRatingFinal(before, ctx.now)) throw new Problem('already_rated');
  const request = await updateRequest(ctx, before, {
    rating,
    feedback,
    rated_at: before.rated_at ?? ctx.now,
  });
  if (rating !== before.rating) await emit(ctx, 'request.rated', { request, rating });
  await announceRequest(ctx, request);
}

export async function rateRequest(ctx: MemberContext, input: Received<'rateRequest'>) {
  await recordRating(ctx, await lockRequest(ctx, input), input);
  return input.id;
}
