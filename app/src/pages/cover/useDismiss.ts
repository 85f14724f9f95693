import { MAX_PAGE_ITEMS } from '@keyround/core/api/inputs';
import { inGroupsOf } from '@keyround/core/values/inGroupsOf';
import { confirm } from '../../feedback/confirm';
import { useTexts } from '../../i18n/useTexts';
import { useAction, useWrite } from '../../services/useWrite';

export function useDismiss(ids: string[]) {
  const t = useTexts('cover');
  const write = useWrite();
  const { run, busy } = useAction(async (asked: string[]) => {
    for (const group of inGroupsOf(MAX_PAGE_ITEMS, asked)) await write('dismissShiftGaps', { ids: group });
  });
  const question = {
    title: t('dismiss.title', { count: ids.length }),
    message: t('dismiss.message'),
    confirmLabel: t('dismiss'),
  };
  return { busy, onPress: () => void confirm(question).then((agreed) => agreed && run(ids)) };
}
