import { useDevice } from '../../domain/device';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';

export function useTelephone() {
  const t = useTexts('alerts');
  const { telephone } = useDevice();
  const explain = (phone: string) => () => toast.warning(t('cannotDial', { phone }));
  return {
    call: (phone: string) => void telephone.call(phone).catch(explain(phone)),
    text: (phone: string, body: string) => void telephone.text(phone, body).catch(explain(phone)),
  };
}
