import { RANKED_PLACES } from '@keyround/core/assets/bestMatch';
import { Problem } from '@keyround/core/problems/problem';
import { sql, type Expression } from 'kysely';
import { firstIdsOf } from '../platform/database/orders';
import { comesAfter, type Stretch } from '../platform/database/paging';
import type { Viewer } from '../platform/scope';
import { hasTrigram, HOLDS_TYPED, HOLDS_TYPED_BY_INDEX, IS_COMMON, withTyped } from './assetText';

const WORDS = RANKED_PLACES.map((place) => `(word_at(sort_name, ${place}) collate "C")`);
const LAST_RANK = WORDS.length + 1;
const RANKS = [...RANKED_PLACES, LAST_RANK];

/** The order of a search, which also does the searching among the `listed` assets: each rank has an index of its own. */
export function byBestMatch(caller: Viewer, listed: Expression<boolean>, typed: string, firstWord: string) {
  const beginning = sql`(select search_text(${firstWord}))`;
  const holdsTheRest = typed === firstWord ? 'true' : HOLDS_TYPED;
  const walks = hasTrigram(typed) ? IS_COMMON : 'true';

  function shortlist(_query: unknown, { after, size }: Stretch) {
    const reached = Number(after?.[0] ?? 1);
    if (!RANKS.includes(reached)) throw new Problem('bad_cursor');
    function part(rank: number, which: string, ending = '') {
      if (rank < reached) return [];
      const keys = [...WORDS.slice(rank - 1, rank), 'sort_name', 'id'];
      const order = sql.raw(keys.join());
      const isNext = comesAfter([order], rank === reached ? after?.slice(-keys.length) : undefined, 'asc');
      const noBetter = WORDS.slice(0, rank - 1).map((word) => `not starts_with(${word}, (table beginning))`);
      const inRank = sql.raw(`${[which, ...noBetter].join(' and ')} ${ending}`);
      return [
        sql`(select id from (select id, sort_name from listed where ${isNext} and ${inRank}) as found order by ${order} limit ${sql.lit(size)})`,
      ];
    }
    const parts = [
      ...WORDS.flatMap((word, index) =>
        part(
          index + 1,
          `${word} between (table beginning) and (table beginning) || U&'\\+10FFFF' and ${holdsTheRest}`,
        ),
      ),
      ...part(LAST_RANK, `${walks} and ${HOLDS_TYPED}`),
      // The offset has the index find them before they are sorted.
      ...part(LAST_RANK, `not ${walks} and ${HOLDS_TYPED_BY_INDEX}`, 'offset 0'),
    ];
    return sql<boolean>`id = any(array(
      ${withTyped(caller, typed)}, beginning as ${beginning}, listed as not materialized (select * from assets where ${listed})
      ${firstIdsOf(parts, size)}
    ))`;
  }

  function ofMatchingWord(outcomes: (string | number)[]) {
    const cases = WORDS.map(
      (word, index) =>
        sql`when starts_with(${sql.raw(word)}, ${beginning}) ${sql.raw(`then ${outcomes[index]}`)}`,
    );
    return sql`(case ${sql.join(cases, sql` `)} ${sql.raw(`else ${outcomes.at(-1)}`)} end)`;
  }

  const [rank, word] = [ofMatchingWord(RANKS), ofMatchingWord([...WORDS, "''"])];
  return { by: [rank, word, sql`sort_name`, sql`id`], shortlist };
}
