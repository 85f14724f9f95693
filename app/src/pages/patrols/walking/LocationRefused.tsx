import LocationSlash from 'iconsax-react-nativejs/dist/esm/LocationSlash';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useDevice } from '../../../domain/device';
import { useTexts } from '../../../i18n/useTexts';

export function LocationRefused() {
  const t = useTexts('walking');
  const { openSettings } = useDevice();
  const message = openSettings ? t('location.message') : `${t('location.message')} ${t('location.browser')}`;
  return (
    <>
      <Banner tone="danger" icon={LocationSlash} title={t('location.title')} message={message} />
      {openSettings && (
        <Button variant="quiet" label={t('location.settings')} onPress={() => void openSettings()} />
      )}
    </>
  );
}
