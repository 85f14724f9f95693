import { useState } from 'react';
import { changedFields } from '../../utils/changedFields';

/** What an editor has to send. A try whose reply was lost may have arrived, so its fields are sent again. */
export function useChangedFields(opening: object) {
  const [sent] = useState(() => new Set<string>());
  return <Values extends object>(values: Values) => {
    for (const name of Object.keys(changedFields(opening, values))) sent.add(name);
    return Object.fromEntries(Object.entries(values).filter(([name]) => sent.has(name))) as Partial<Values>;
  };
}
