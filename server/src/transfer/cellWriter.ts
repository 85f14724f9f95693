import { fieldsOf, type ListKind } from '@keyround/core/transfer/fields';
import type { Language } from '@keyround/core/values/language';
import type { Directories } from './directories';
import { unitWords } from './reading/intervals';
import { writeDecimal } from './reading/numbers';
import type { Value } from './reading/rows';
import { isChoice, wordFor } from './reading/words';

/** Gives the function that writes a stored value as a cell which reads back as that value. */
export const cellWriter =
  (kind: ListKind, directories: Directories, language: Language) =>
  (field: string, value: Value | undefined) => {
    const type = fieldsOf[kind][field]?.type;
    if (!type || value == null) return '';
    const text = String(value);
    if (isChoice(type)) return wordFor(type, text, language);
    if (type === 'decimal') return writeDecimal(text);
    if (type === 'interval') return unitWords[text]?.[language] ?? text;
    return directories.get(field)?.write(Array.isArray(value) ? value : [text]) ?? text;
  };

export type CellWriter = ReturnType<typeof cellWriter>;
