import { toast } from '../../../feedback/toast';
import { useTexts } from '../../../i18n/useTexts';
import { useWrite } from '../../../services/useWrite';

export function useAttach(id: string) {
  const t = useTexts('requests');
  const write = useWrite();
  return async (work_order_id: string) => {
    const { work_order } = await write('attachRequest', { id, work_order_id });
    toast.success(t('attached', { number: work_order?.number ?? '' }));
  };
}
