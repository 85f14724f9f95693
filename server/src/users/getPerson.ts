import type { Role } from '@keyround/core/access/roles';
import { Problem } from '@keyround/core/problems/problem';
import type { NotNull } from 'kysely';
import type { MemberContext } from '../platform/context';
import { compiledPerRole, type Blanks } from '../platform/database/compiledOnce';
import { found } from '../platform/database/conditions';
import { siteIdsOfUser } from '../sites/memberships';
import { visibleUsers } from './visibleUsers';

interface Wanted {
  roles: readonly Role[];
  /** They must also belong at this site. */
  siteId?: string;
  /** For a record of the past, which a leaver's last pay may need. */
  orDeactivated?: boolean;
  /** The input that a form shows a refusal under. */
  field?: string;
}

const holdPerson = compiledPerRole((ctx, { id }: Blanks<{ id: string }>) =>
  visibleUsers(ctx)
    .select(['id', 'name', 'role', 'active', 'labour_rate', siteIdsOfUser.as('site_ids')])
    .$narrowType<{ role: NotNull }>()
    .where('id', '=', id)
    .forShare('users'),
);

/**
 * Checks a person that an input names: 404 unless the caller may see them, 422 unless they are active and as wanted.
 * They cannot be deactivated until the transaction ends, so nothing given to them misses the handover.
 */
export async function getPerson(ctx: MemberContext, id: string, wanted: Wanted) {
  const { roles, siteId, orDeactivated, field } = wanted;
  const person = found(await holdPerson(ctx, { id }));
  const refuse = (code: Problem['code']) =>
    new Problem(code, {}, field ? { [field]: new Problem(code) } : undefined);
  if (!person.active && !orDeactivated) throw refuse('person_deactivated');
  if (!roles.includes(person.role)) throw refuse('person_in_other_role');
  if (siteId && person.role !== 'admin' && !person.site_ids.includes(siteId))
    throw refuse('person_at_other_site');
  return person;
}
