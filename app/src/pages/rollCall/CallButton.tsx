import Call from 'iconsax-react-nativejs/dist/esm/Call';
import { RoundButton } from '../../components/RoundButton';
import { useTexts } from '../../i18n/useTexts';
import { useTelephone } from '../alerts/useTelephone';

export function CallButton({ name, phone }: { name: string; phone: string }) {
  const t = useTexts('rollCall');
  const { call } = useTelephone();
  return (
    <RoundButton
      icon={Call}
      variant="bare"
      label={t('call', { name })}
      disabled={!phone}
      onPress={() => call(phone)}
    />
  );
}
