import { Problem } from '@keyround/core/problems/problem';
import type { Layout } from '@keyround/core/transfer/contract';
import { readableFieldsOf, type ListKind } from '@keyround/core/transfer/fields';
import type { Language } from '@keyround/core/values/language';
import type { Fault } from './reading/table';

const MAX_LISTED = 1000;

/** Gathers an import's faults, and words them with the file's own headings. */
export function createFaultList(kind: ListKind, { columns, header_row }: Layout) {
  const headers = new Map(columns.map(({ field, header }) => [field, header]));
  const missing = new Set<string>();
  const listed: Fault[] = [];
  let count = 0;

  function keep(fault: Fault) {
    if (count++ < MAX_LISTED) listed.push(fault);
  }

  return {
    isEmpty: () => count === 0,
    /** A column that the file lacks is reported once, and not for every row. */
    add(fault: Fault) {
      const { field, code } = fault;
      if (!field || headers.has(field) || (code !== 'required' && code !== 'too_few')) return keep(fault);
      if (!missing.has(field)) keep({ row: header_row, field, code: 'column_missing' });
      missing.add(field);
    },
    worded: (language: Language) => ({
      error_count: count,
      errors: listed
        .sort((a, b) => a.row - b.row)
        .map(({ row, field = null, code, details }) => {
          const column = field && (headers.get(field) ?? readableFieldsOf(kind)[field]?.[language] ?? field);
          const cause = new Problem(code, details).wording(language);
          return { row, field, column, code, message: column ? `${column}: ${cause}` : cause };
        }),
    }),
  };
}
