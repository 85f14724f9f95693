import { fieldsOf, type ListKind } from '@keyround/core/transfer/fields';
import type { MemberContext } from '../platform/context';
import { differences, isEmpty } from './differences';
import type { StoredRecord } from './lists/list';
import { listOf } from './lists/lists';
import type { Row, Values } from './reading/rows';

/** Neither `record` nor `code` means that the row is new. */
interface Match {
  record?: StoredRecord;
  code?: 'repeated_row' | 'shared_name';
  firstRow: number;
}

/** Gives the function that finds each row's stored record. No record is given to two rows. */
export async function createMatcher(
  ctx: MemberContext,
  kind: ListKind,
  defaults: Values,
  rows: AsyncIterable<Row>,
) {
  const list = listOf(kind);
  const byKey = new Map<string, { unmatched: StoredRecord[]; firstRow?: number }>();
  function entryFor(values: Values) {
    const key = list.keyOf(values);
    const entry = byKey.get(key) ?? { unmatched: [] };
    byKey.set(key, entry);
    return entry;
  }
  for await (const { values } of rows) entryFor({ ...defaults, ...values });
  // Only records that the file names are kept, so memory follows the file and not the organization.
  for await (const record of list.records(ctx)) byKey.get(list.keyOf(record))?.unmatched.push(record);

  return (row: number, values: Values): Match => {
    const entry = entryFor({ ...defaults, ...values });
    const { unmatched } = entry;
    const firstRow = (entry.firstRow ??= row);
    if (unmatched.length === 0) return { firstRow, code: firstRow === row ? undefined : 'repeated_row' };
    // Checkpoints and plans may share a name. A row is then known only by saying just what one of them does.
    const index =
      unmatched.length === 1
        ? 0
        : unmatched.findIndex((record) => isEmpty(differences(fieldsOf[kind], record, values)));
    return index < 0
      ? { firstRow, code: 'shared_name' }
      : { firstRow, record: unmatched.splice(index, 1)[0] };
  };
}
