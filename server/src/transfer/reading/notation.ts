import type { Notation } from '@keyround/core/transfer/contract';

export interface Written {
  row: number;
  text: string;
}

export type ReadAs = (text: string, notation: Notation) => string | undefined;

/**
 * Which of two notations a column is in. `proof` is a value that can be read in only that one. Where there is none,
 * `doubt` is a value that the two read differently, and the notation is no more than a stand-in.
 */
export function decideNotation(column: Written[], [one, other]: readonly [Notation, Notation], read: ReadAs) {
  const onlyOne: Written[] = [];
  const onlyOther: Written[] = [];
  let doubt: Written | undefined;
  for (const cell of column) {
    const [asOne, asOther] = [read(cell.text, one), read(cell.text, other)];
    if (asOne === asOther) continue;
    if (asOther === undefined) onlyOne.push(cell);
    else if (asOne === undefined) onlyOther.push(cell);
    else doubt ??= cell;
  }
  // In a mixed column the smaller share is reported, as there is less of it to mend.
  const [notation, [proof]] = onlyOther.length > onlyOne.length ? [other, onlyOther] : [one, onlyOne];
  return { notation, proof, doubt: proof ? undefined : doubt };
}
