import type { Sent } from '@keyround/core/api/contract';
import { MAX_PAGE_ITEMS } from '@keyround/core/api/inputs';
import type { Page } from '@keyround/core/api/replies';
import {
  reportReads,
  type ReportRow,
  type ReportTotals,
  type ReportType,
} from '@keyround/core/reports/contract';
import { MINUTE_MS } from '@keyround/core/values/time';
import type { InfiniteData } from '@tanstack/react-query';
import type { Api } from '../api/api';
import { usePagesAs } from './useRead';

export type ReportFilters = Pick<Sent<'getPatrolReport'>, 'from' | 'to' | 'site_id'>;

export interface ReportData<Type extends ReportType> {
  totals: ReportTotals<Type>;
  items: ReportRow<Type>[];
}

export const endpointOf = (type: ReportType) => reportReads[type];

function joined<Type extends ReportType>({ pages }: Pick<InfiniteData<Page<unknown>>, 'pages'>) {
  const { totals } = pages[0] as Partial<ReportData<Type>>;
  return { totals, items: pages.flatMap((page) => page.items) } as ReportData<Type>;
}

/** A report's totals and its rows so far. One period's figures never stand in for another's while it loads. */
export function useReport<Type extends ReportType>(type: Type, filters: ReportFilters, order?: object) {
  const period = JSON.stringify(filters);
  return usePagesAs(
    endpointOf(type),
    { ...filters, ...order },
    {
      select: joined<Type>,
      staleTime: 0,
      refetchInterval: MINUTE_MS,
      meta: { period },
      placeholderData: (earlier, itsQuery) => (itsQuery?.meta?.period === period ? earlier : undefined),
    },
  );
}

/** Every row, read afresh. With more than `maxRows` it gives only their number. */
export async function readWholeReport<Type extends ReportType>(
  api: Api,
  type: Type,
  filters: ReportFilters,
  maxRows: number,
) {
  const read = (cursor?: string) => api.call(endpointOf(type), { ...filters, limit: MAX_PAGE_ITEMS, cursor });
  let page = await read();
  if (page.totals && page.totals.rows > maxRows) return page.totals.rows;
  const pages = [page];
  while (page.next_cursor) pages.push((page = await read(page.next_cursor)));
  return joined<Type>({ pages });
}
