import { searchText } from '../values/searchText';

/** As much of a word as the database's `word_at` keeps. */
const LONGEST_WORD = 20;

export const RANKED_PLACES = [1, 2];

/** A search puts first the names whose first word begins with this, and then those whose second does. */
export function rankedWord(typed: string) {
  const word = /^\p{L}[\p{L}\p{M}]*(?= |$)/u.exec(typed)?.[0];
  return word && searchText(word).length <= LONGEST_WORD ? word : undefined;
}
