import type { Received } from '@keyround/core/api/contract';
import type { PatrolScan, RunFlag } from '@keyround/core/patrols/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { MemberContext } from '../platform/context';
import { insertRows } from '../platform/database/manyRows';
import { together } from '../platform/database/together';
import { atTheEarliest } from '../platform/deviceClock';
import { AlreadyStored } from '../platform/http/handler';
import { timingFlags } from '../platform/timingFlags';
import { findLabelAsOf } from '../tags/labels';
import { lockOwnRun, refuseIfFinishedBefore, rejudge } from './evidence';

/** Gives the scan that counts for the checkpoint, as judged now. */
export async function scanCheckpoint(ctx: MemberContext, input: Received<'scanCheckpoint'>) {
  const { client_id, at, method, lat = null, lng = null, accuracy_m = null, mocked = false } = input;
  const [run, label] = await together([
    lockOwnRun(ctx, input),
    findLabelAsOf(ctx, input, atTheEarliest(ctx, at)),
  ]);
  if (label?.owner_kind !== 'checkpoint' || !run.route.checkpoints.some(({ id }) => id === label.owner_id)) {
    throw new Problem('not_on_route');
  }
  refuseIfFinishedBefore(run, at);

  const flags: RunFlag[] = timingFlags(ctx, at);
  if (label.revoked_at) flags.push('label_replaced');
  const scan = {
    org_id: run.org_id,
    run_id: run.id,
    id: client_id,
    checkpoint_id: label.owner_id,
    at,
    received_at: ctx.now,
    method,
    lat,
    lng,
    accuracy_m,
    mocked,
    flags,
  };
  const [, counted] = await together([insertRows(ctx, 'patrol_scans', [scan]), rejudge(ctx, run, { flags })]);
  const first = counted.find(({ checkpoint_id }) => checkpoint_id === scan.checkpoint_id) as PatrolScan;
  return first.id === scan.id ? first : new AlreadyStored(first);
}
