import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { NotLoaded } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { useFreshRead } from '../../services/useRead';
import { useMe } from '../../session/useSession';
import { Cover } from '../auth/Cover';
import { OfferCard } from '../invites/OfferCard';
import { OrganizationSetup } from './OrganizationSetup';
import { WaysOut } from './WaysOut';

/** For an account with no organization. Invites come first, so that nobody makes one beside their employer's. */
export function NewcomerScreen() {
  const t = useTexts('organizations');
  const { email } = useMe();
  const offers = useFreshRead('getMyOffers', {});
  const [wantsOwn, setWantsOwn] = useState(false);
  if (!offers.data) {
    return (
      <Screen width="narrow">
        <NotLoaded query={offers} />
        {!offers.isFetching && <WaysOut />}
      </Screen>
    );
  }

  const { invites, may_create_organization: mayCreate } = offers.data;
  if (invites.length === 0 && mayCreate) return <OrganizationSetup />;
  if (wantsOwn) return <OrganizationSetup onBack={() => setWantsOwn(false)} />;
  if (invites.length === 0) {
    return (
      <Cover title={t('uninvited.title')} prompt={t('uninvited.prompt', { email })}>
        <Button
          label={t('uninvited.check')}
          icon={Refresh2}
          busy={offers.isFetching}
          onPress={() => void offers.refetch()}
        />
        <WaysOut />
      </Cover>
    );
  }
  return (
    <Cover title={t('invited.title')} prompt={t('invited.prompt')}>
      {invites.map((offer) => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
      {mayCreate && <Button variant="link" label={t('invited.own')} onPress={() => setWantsOwn(true)} />}
      <WaysOut />
    </Cover>
  );
}
