// Totals are read as a few groups with a count each, which PostgreSQL finds far sooner than a filter for each figure.

type Group = { count: number };

export const countIn = <Each extends Group>(groups: Each[], counts: (group: Each) => unknown = () => true) =>
  groups.filter(counts).reduce((sum, { count }) => sum + count, 0);

export const countsBy = <Each extends Group, Value extends string>(
  groups: Each[],
  column: keyof Each,
  values: readonly Value[],
) =>
  Object.fromEntries(
    values.map((value) => [value, countIn(groups, (group) => group[column] === value)]),
  ) as Record<Value, number>;
