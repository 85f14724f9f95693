import type { Offer } from '@keyround/core/invites/contract';
import { confirm } from '../../feedback/confirm';
import { useTexts } from '../../i18n/useTexts';

export function useConfirmDecline() {
  const t = useTexts('invites');
  return ({ organization_name, sender_name }: Omit<Offer, 'id'>) =>
    confirm({
      title: t('decline.title', { name: organization_name }),
      message: t('decline.message', { name: sender_name }),
      confirmLabel: t('decline.confirm'),
      destructive: true,
    });
}
