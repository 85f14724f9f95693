import type { Offer } from '@keyround/core/invites/contract';
import Briefcase from 'iconsax-react-nativejs/dist/esm/Briefcase';
import Login from 'iconsax-react-nativejs/dist/esm/Login';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { useTexts } from '../../i18n/useTexts';
import { useAction, useWrite } from '../../services/useWrite';
import { useConfirmDecline } from './useConfirmDecline';

/** An invite, as the one invited sees it. */
export function OfferCard({ offer }: { offer: Offer }) {
  const t = useTexts('invites');
  const common = useTexts('common');
  const write = useWrite();
  const confirmDecline = useConfirmDecline();
  const { id } = offer;
  const accept = useAction(() => write('acceptInvite', { id }));
  const decline = useAction(async () => (await confirmDecline(offer)) && write('declineInvite', { id }));
  return (
    <SummaryCard
      icon={Briefcase}
      title={offer.organization_name}
      meta={[common(`role.${offer.role}`), t('from', { name: offer.sender_name })]}
    >
      <Button label={t('accept')} icon={Login} busy={accept.busy} onPress={accept.run} />
      <Button label={t('decline')} variant="link" busy={decline.busy} onPress={decline.run} />
    </SummaryCard>
  );
}
