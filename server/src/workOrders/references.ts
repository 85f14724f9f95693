import { Problem } from '@keyround/core/problems/problem';
import { isBefore, type Instant } from '@keyround/core/values/time';
import { editedChecklist, type Step, type StepInput } from '@keyround/core/workOrders/checklist';
import type { DueInput } from '@keyround/core/workOrders/contract';
import { assignableRoles } from '@keyround/core/workOrders/records';
import type { Role } from '@keyround/core/access/roles';
import { randomBytes } from 'node:crypto';
import type { MemberContext } from '../platform/context';
import { compiledPerRole, type Blanks } from '../platform/database/compiledOnce';
import { found, notFound } from '../platform/database/conditions';
import { inOrganization, reachesSite } from '../platform/scope';
import { endOfDay, instantAt } from '../platform/wallClock';
import { getPerson } from '../users/getPerson';

// What an order's or plan's input names, checked and made ready to store.

/** A technician sees an order because it is theirs, wherever it is. A supervisor sees it only at their own sites. */
export const canWorkAt = ({ role, site_ids }: { role: Role; site_ids: string[] }, siteId: string) =>
  role === 'technician' || role === 'admin' || (role === 'supervisor' && site_ids.includes(siteId));

export async function getAssignee(ctx: MemberContext, id: string, siteIds: string[]) {
  const person = await getPerson(ctx, id, { roles: assignableRoles, field: 'assignee_id' });
  if (siteIds.every((siteId) => canWorkAt(person, siteId))) return person;
  throw new Problem('person_at_other_site', {}, { assignee_id: new Problem('person_at_other_site') });
}

const readAsset = compiledPerRole(({ db, caller }, { id }: Blanks<{ id: string }>) =>
  db
    .selectFrom('assets')
    .select(['site_id', 'created_at', 'labelled_at as edited_at'])
    .where(inOrganization(caller, 'assets'))
    .where('id', '=', id),
);

/**
 * The asset for an order at this site. Work logged at `madeAt` is not refused because the asset may have been moved
 * since, though it loses the asset if that is now out of reach.
 */
export async function assetAt(ctx: MemberContext, id: string, siteId: string, madeAt?: Instant) {
  const asset = found(await readAsset(ctx, { id }));
  if (asset.site_id === siteId) return id;
  const isInReach = reachesSite(ctx.caller, asset.site_id);
  if (madeAt && isBefore(madeAt, asset.edited_at) && isBefore(asset.created_at, asset.edited_at))
    return isInReach ? id : null;
  throw isInReach ? new Problem('asset_at_other_site') : notFound();
}

/** Nothing, if the input says nothing of when the work is due. */
export function dueColumns({ due_at, due_date, due_time }: DueInput, timeZone: string) {
  if (due_at === undefined && due_date === undefined) return {};
  if (!due_date) return { due_at: due_at ?? null, due_date: null };
  if (due_time) return { due_at: instantAt(due_date, due_time, timeZone), due_date: null };
  return { due_at: endOfDay(due_date, timeZone), due_date };
}

export const checklistFrom = (steps: StepInput[] = [], stored: Step[] = []) =>
  editedChecklist(stored, steps, () => randomBytes(6).toString('hex'));
