import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../platform/context';
import { newRecordId } from '../platform/http/handler';
import { addShifts } from './addShifts';
import { lockPeople } from './lockPeople';
import { getRosterEntry } from './readEntries';
import { shiftOn } from './shiftTimes';
import { deleteEntries } from './storeEntries';
import { templateInUse } from './templates';

export async function createRosterEntry(ctx: MemberContext, input: Received<'createRosterEntry'>) {
  const template = await templateInUse(ctx, input.template_id);
  const entry = {
    ...shiftOn(template, input.date, input.start_time),
    id: newRecordId(input),
    user_id: input.user_id,
  };
  const { created } = await addShifts(ctx, template.site_id, [entry]);
  if (created === 0) throw new Problem('already_rostered');
  return entry.id;
}

export async function assignShifts(ctx: MemberContext, input: Received<'assignShifts'>) {
  const template = await templateInUse(ctx, input.template_id);
  const planned = [...new Set(input.dates)].sort().flatMap((date) => {
    const shift = shiftOn(template, date);
    return input.user_ids.map((user_id) => ({ ...shift, id: randomUUID(), user_id }));
  });
  return addShifts(ctx, template.site_id, planned, { dryRun: input.dry_run });
}

export async function removeRosterEntry(ctx: MemberContext, { id }: { id: string }) {
  const entry = await getRosterEntry(ctx, { id });
  await lockPeople(ctx, [entry.user_id]);
  const removed = await deleteEntries(ctx, { orgId: ctx.caller.orgId, actorId: ctx.caller.id }, [id]);
  if (removed.length === 0) throw new Problem('shift_worked');
  return entry;
}

export async function editRosterEntry(ctx: MemberContext, input: Received<'editRosterEntry'>) {
  const before = await getRosterEntry(ctx, input);
  const { template_id = before.template_id, user_id = before.user_id, date = before.date } = input;
  if (template_id === before.template_id && user_id === before.user_id && date === before.date)
    return before.id;
  await removeRosterEntry(ctx, before);
  return createRosterEntry(ctx, { client_id: before.id, template_id, user_id, date });
}
