import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { Banner } from '../../components/Banner';
import { useDevice } from '../../domain/device';
import { useConsent } from '../../hooks/useConsent';
import { useTexts } from '../../i18n/useTexts';
import { useCan } from '../../session/useSession';

/** Says so while this device may not show notifications. */
export function ConsentBanner() {
  const t = useTexts('inbox');
  const { notifications, openSettings } = useDevice();
  const { consent, ask } = useConsent(notifications);
  const message = t(useCan('alerts.manage') ? 'off.manager' : 'off');
  const look = { tone: 'accent', icon: Notification } as const;
  if (consent === 'unasked')
    return <Banner {...look} message={message} action={{ label: t('turnOn'), onPress: ask }} />;
  if (consent !== 'denied') return null;
  if (!openSettings) return <Banner {...look} message={`${message} ${t('allowInBrowser')}`} />;
  return (
    <Banner {...look} message={message} action={{ label: t('turnOn'), onPress: () => void openSettings() }} />
  );
}
