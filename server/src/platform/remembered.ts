import { LruMap } from 'toad-cache';

const ANSWERS_KEPT = 5000;

/** Keeps the latest answers of a function that is slow, and depends on nothing but its arguments. */
export function remembered<Given extends string[], Answer extends object | string>(
  work: (...given: Given) => Answer,
) {
  const answers = new LruMap<Answer>(ANSWERS_KEPT);
  return (...given: Given) => {
    const key = JSON.stringify(given);
    const known = answers.get(key);
    if (known !== undefined) return known;
    const answer = work(...given);
    answers.set(key, answer);
    return answer;
  };
}
