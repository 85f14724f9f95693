import { sql } from 'kysely';
import { likePattern } from '../platform/database/conditions';
import { inOrganization, type Viewer } from '../platform/scope';

/** Ids are random, so the first few are a fair sample. */
const SAMPLE = 300;
const COMMON_IN_SAMPLE = 3;

// Two ways to ask whether the `assets` row holds what was typed, in a statement that has begun with `withTyped`.
// The index is the quicker for a text that is rare, and that `hasTrigram`.
export const HOLDS_TYPED =
  'strpos(coalesce(search_if_short, search_of_asset(org_id, id)), (select text from typed)) <> 0';
export const HOLDS_TYPED_BY_INDEX = 'search like (select pattern from typed)';
export const IS_COMMON = '(table is_common)';

export const hasTrigram = (typed: string) => /[\p{L}\p{N}]{3}/u.test(typed);

/** This hides the text from the planner, whose guesses at how common one is are wild, and slow to make. */
export const withTyped = (caller: Viewer, typed: string) => sql`with
  typed as materialized (select search_text(${typed}) as text, search_text(${likePattern(typed)}) as pattern),
  is_common as (
    select count(*) >= ${sql.lit(COMMON_IN_SAMPLE)} from (
      select org_id, id, search_if_short from assets where ${inOrganization(caller, 'assets')} order by id limit ${sql.lit(SAMPLE)}
    ) as sample where ${sql.raw(HOLDS_TYPED)}
  )`;
