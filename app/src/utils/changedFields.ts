/** What an editor changed. Sending only that leaves alone whatever happened to the record while it was open. */
export const changedFields = <Values extends object>(
  opening: Partial<Record<keyof Values, unknown>>,
  values: Values,
) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(opening[name as keyof Values]),
    ),
  ) as Partial<Values>;
