import { Problem } from '@keyround/core/problems/problem';
import { validate } from '@keyround/core/problems/validation';
import { fieldsOf, keysOf, type ListKind } from '@keyround/core/transfer/fields';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { MemberContext } from '../platform/context';
import { differences, isEmpty } from './differences';
import type { Directories } from './directories';
import { createFaultList } from './faultList';
import type { StoredRecord } from './lists/list';
import { listOf } from './lists/lists';
import { createMatcher } from './matcher';
import type { Reading } from './reading/readFile';
import type { Row, Values } from './reading/rows';
import { excerpt } from './reading/table';

/** What one row would do. `before` is missing for a new record. */
export interface Step {
  row: number;
  before?: StoredRecord;
  changes: Values;
}

interface Setting {
  kind: ListKind;
  defaults: Values;
  directories: Directories;
}

const ROWS_BETWEEN_PAUSES = 250;
/** How a spreadsheet writes a long run of digits that it took for a number. */
const SHORTENED_CODE = /^\d([.,]\d+)?E\+\d\d$/;

async function* withPauses(rows: Row[]) {
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_BETWEEN_PAUSES === 0) await letOthersRun();
    yield row;
  }
}

function resolveNames({ row, values, faults }: Row, directories: Directories) {
  for (const [field, directory] of directories) {
    if (typeof values[field] !== 'string') continue;
    const found = directory.find(values[field]);
    if ('ids' in found) values[field] = field.endsWith('_ids') ? found.ids : found.ids[0];
    else faults.push({ row, field, ...found });
  }
}

/** Gives the function that works out a row's step, or adds to the row's faults. */
async function createJudge(
  ctx: MemberContext,
  { kind, defaults, directories }: Setting,
  present: string[],
  rows: Row[],
) {
  const [list, fields, keys] = [listOf(kind), fieldsOf[kind], keysOf(kind)];
  const hasKey = ({ faults }: Row) => faults.every(({ field }) => field && !keys.includes(field));
  for await (const row of withPauses(rows)) resolveNames(row, directories);
  const match = await createMatcher(ctx, kind, defaults, withPauses(rows.filter(hasKey)));
  const check = await list.checker?.(ctx, present);

  return async (read: Row): Promise<Step | undefined> => {
    const { row, values, faults } = read;
    if (!hasKey(read)) return;

    const { record: before, code, firstRow } = match(row, values);
    if (code) {
      const field = keys.at(-1) as string;
      return void faults.push({
        row,
        field,
        code,
        details: { value: excerpt(String(values[field])), row: firstRow },
      });
    }

    // Only what changes is checked, so that whatever is stored can always be imported back.
    const given = before ? differences(fields, before, values) : { ...defaults, ...values };
    for (const [field, value] of Object.entries(given)) {
      if (fields[field]?.type === 'code' && typeof value === 'string' && SHORTENED_CODE.test(value)) {
        faults.push({ row, field, code: 'shortened_code', details: { value } });
      }
    }
    const checked = validate(before ? list.schemas.edit : list.schemas.create, given) as Values | Problem;
    if (checked instanceof Problem) {
      const isKnown = (field: string) =>
        faults.some(
          (fault) =>
            fault.field === field ||
            (fault.code === 'unreadable_interval' && fields[field]?.type === 'interval'),
        );
      for (const [field, problem] of Object.entries(checked.fields ?? { '': checked })) {
        if (!isKnown(field)) faults.push({ row, field, code: problem.code, details: problem.details });
      }
      return;
    }
    const changes = before ? differences(fields, before, checked) : checked;
    for (const fault of (await check?.(changes, before)) ?? []) faults.push({ ...fault, row });
    return { row, before, changes };
  };
}

/** Compares a file's rows with what is stored, and writes nothing. */
export async function planImport(
  ctx: MemberContext,
  setting: Setting,
  { layout, rows, ...reading }: Reading,
) {
  const faults = createFaultList(setting.kind, layout);
  const steps: Step[] = [];
  const present = layout.columns.flatMap(({ field }) => field ?? []);
  const missingKeys = keysOf(setting.kind).filter((field) => !present.includes(field));
  for (const fault of reading.faults) faults.add(fault);
  for (const field of missingKeys) faults.add({ row: layout.header_row, field, code: 'required' });
  if (missingKeys.length > 0) return { steps, faults };

  const judge = await createJudge(ctx, setting, present, rows);
  for await (const row of withPauses(rows)) {
    const step = await judge(row);
    for (const fault of row.faults) faults.add(fault);
    if (step && !isEmpty(step.changes)) steps.push(step);
  }
  return { steps, faults };
}
