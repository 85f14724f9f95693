import type { Sent } from '@keyround/core/api/contract';
import { MAX_PAGE_ITEMS } from '@keyround/core/api/inputs';
import type { Page } from '@keyround/core/api/replies';
import { Problem } from '@keyround/core/problems/problem';
import type { PrintedLabel } from '../../print/labelSheets';
import type { ItemOf, ListName } from '../../services/useRead';
import { useSession } from '../../session/useSession';

const MAX_LABELS_AT_ONCE = 1000;

/** For `PrintLabelsSheet`: reads every page of a list afresh, so that no revoked label is printed. */
export function useListedLabels<Name extends ListName>(
  name: Name,
  filters: Sent<Name>,
  labelOf: (item: ItemOf<Name>) => PrintedLabel,
) {
  const { api } = useSession();
  return async () => {
    const labels: PrintedLabel[] = [];
    let cursor: string | undefined;
    do {
      if (labels.length >= MAX_LABELS_AT_ONCE)
        throw new Problem('too_many_labels', { limit: MAX_LABELS_AT_ONCE });
      const page = (await api.call(name, { ...filters, limit: MAX_PAGE_ITEMS, cursor })) as Page<
        ItemOf<Name>
      >;
      labels.push(...page.items.map((item) => labelOf(item)));
      cursor = page.next_cursor ?? undefined;
    } while (cursor);
    return labels;
  };
}
