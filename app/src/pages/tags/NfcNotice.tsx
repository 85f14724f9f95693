import Wifi from 'iconsax-react-nativejs/dist/esm/Wifi';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import type { useNfcTags } from '../../hooks/useNfcTags';
import { useTexts } from '../../i18n/useTexts';

type Props = { reader: ReturnType<typeof useNfcTags>; otherwise: string; align?: 'center' };

/** How to read a tag on this device, or why it can't and what works `otherwise`. */
export function NfcNotice({ reader: { state, openSheet }, otherwise, align }: Props) {
  const t = useTexts('tags');
  const { nfc } = useDevice();
  if (state === null) return null;
  if (openSheet) return <Button label={t('nfc.read')} icon={Wifi} onPress={openSheet} />;
  if (state === 'off') {
    const action = { label: t('nfc.turnOn'), onPress: () => void nfc.openSwitch() };
    return <Banner icon={Wifi} message={`${t('nfc.off')} ${otherwise}`} action={action} />;
  }
  return (
    <Text variant="meta" align={align}>
      {state === 'ready' ? t('nfc.prompt') : `${t('nfc.absent')} ${otherwise}`}
    </Text>
  );
}
