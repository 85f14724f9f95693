import type { ImportResult } from '@keyround/core/transfer/contract';
import { fieldsOf, keysOf, type ListKind } from '@keyround/core/transfer/fields';
import type { CellWriter } from './cellWriter';
import type { Step } from './planImport';
import { excerpt } from './reading/table';

const SHOWN_OF_EACH_ACTION = 20;

/** The first of these steps, as a person would read them. */
export function previewOf(kind: ListKind, steps: Step[], write: CellWriter): ImportResult['preview'] {
  const naming = [...new Set([...keysOf(kind), 'name'])];
  const shown: CellWriter = (field, value) => excerpt(write(field, value));
  return steps.slice(0, SHOWN_OF_EACH_ACTION).map(({ row, before, changes }) => ({
    row,
    action: before ? 'update' : 'create',
    title: naming
      .map((field) => shown(field, (before ?? changes)[field]))
      .filter(Boolean)
      .join(' · '),
    changes: Object.keys(fieldsOf[kind])
      .filter((field) => field in changes && (before ?? !naming.includes(field)))
      .filter((field) => before ?? (field !== 'archived' || changes.archived))
      .map((field) => ({ field, before: shown(field, before?.[field]), after: shown(field, changes[field]) }))
      .filter((change) => change.before || change.after),
  }));
}
