import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { LabelOwner } from '@keyround/core/tags/contract';
import { labelValue, type Scan } from '@keyround/core/tags/labelValue';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { reachesSite } from '../platform/scope';

async function ownerOfLabel({ db, caller }: MemberContext, scan: Scan) {
  const { rows } = await sql<LabelOwner>`
    select owner_kind as kind, owner_id as id,
      coalesce(assets.site_id, checkpoints.site_id) as site_id, coalesce(assets.name, checkpoints.name) as name
    from labels
    left join assets on owner_kind = 'asset' and assets.org_id = labels.org_id and assets.id = owner_id
    left join checkpoints
      on owner_kind = 'checkpoint' and checkpoints.org_id = labels.org_id and checkpoints.id = owner_id
    where labels.org_id = ${caller.orgId} and value = ${labelValue(scan)} and method = ${scan.method}
      and revoked_at is null`.execute(db);
  return rows[0];
}

/** An asset's own code, or the digits under its barcode. */
async function assetOfCode(ctx: MemberContext, typed: string) {
  const { rows } = await sql<LabelOwner>`
    select 'asset' as kind, id, site_id, name from assets
    where org_id = ${ctx.caller.orgId} and lower(code) = lower(${typed})`.execute(ctx.db);
  const owner = rows[0] ?? (await ownerOfLabel(ctx, { method: 'qr', value: typed }));
  return owner?.kind === 'asset' ? owner : undefined;
}

export async function resolveTag(ctx: MemberContext, { method, value }: Received<'resolveTag'>) {
  const owner = await (method === 'code' ? assetOfCode(ctx, value) : ownerOfLabel(ctx, { method, value }));
  if (!owner || !reachesSite(ctx.caller, owner.site_id)) throw new Problem('not_registered');
  return owner;
}
