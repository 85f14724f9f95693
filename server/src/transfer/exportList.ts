import type { Received } from '@keyround/core/api/contract';
import { fieldsOf } from '@keyround/core/transfer/fields';
import type { MemberContext } from '../platform/context';
import { csvDownload, type CsvColumn } from '../platform/csv/csvDownload';
import { fromSnapshot } from '../platform/csv/fromSnapshot';
import { cellWriter } from './cellWriter';
import { directoriesOf } from './directories';
import type { List, StoredRecord } from './lists/list';
import { kindInPath, listOf } from './lists/lists';

async function* exportedRecords(ctx: MemberContext, list: List) {
  for await (const record of list.records(ctx)) if (list.isExported?.(record) ?? true) yield record;
}

export async function listFile(
  ctx: MemberContext,
  { language = ctx.language, ...path }: Received<'exportList'>,
) {
  const kind = kindInPath(path);
  const write = cellWriter(kind, await directoriesOf(ctx, kind), language);
  const columns = Object.entries(fieldsOf[kind]).map(
    ([field, { type, [language]: header }]): CsvColumn<StoredRecord> => {
      const cell = (record: StoredRecord) => write(field, record[field]);
      return type === 'coordinate' ? { header, number: cell } : { header, text: cell };
    },
  );
  return csvDownload(`${kind}.csv`, columns, exportedRecords(ctx, listOf(kind)));
}

export const exportList = (ctx: MemberContext, input: Received<'exportList'>) =>
  fromSnapshot(ctx, (snapshot) => listFile(snapshot, input));

export function getImportTemplate(
  ctx: MemberContext,
  { language = ctx.language, ...path }: Received<'getImportTemplate'>,
) {
  const kind = kindInPath(path);
  const columns = Object.values(fieldsOf[kind]).map((field) => ({ header: field[language], text: () => '' }));
  return Promise.resolve(csvDownload(`${kind}-template.csv`, columns, []));
}
