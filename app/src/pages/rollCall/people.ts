import type { Evacuation } from '@keyround/core/rollCall/records';
import { holdsText } from '@keyround/core/values/searchText';

export const namedLike = <Person extends { name: string }>(people: Person[], typed = '') =>
  people.filter(({ name }) => holdsText(name, typed));

export function tallyOf({ people }: Evacuation) {
  const part = people.filter((person) => person.accounted_for).length;
  return { part, whole: people.length, missing: people.length - part };
}
