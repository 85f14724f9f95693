import CameraSlash from 'iconsax-react-nativejs/dist/esm/CameraSlash';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/states/EmptyState';
import { Loading } from '../../components/states/Loading';
import { useDevice } from '../../domain/device';
import { useCameraConsent } from '../../hooks/useConsent';
import { useTexts } from '../../i18n/useTexts';

type Props = { children: (onFailure: () => void) => ReactNode };

/** Asks for the camera, and draws a preview or else says why there is none and what to do. */
export function CameraGate({ children }: Props) {
  const t = useTexts('photos');
  const common = useTexts('common');
  const { openSettings } = useDevice();
  const { consent, ask } = useCameraConsent();
  const [failed, setFailed] = useState(false);
  if (consent === null) return <Loading />;
  if (consent === 'granted' && !failed) return children(() => setFailed(true));

  const retry = {
    label: common('retry'),
    onPress() {
      setFailed(false);
      ask();
    },
  };
  const refused = openSettings
    ? { message: t('denied.phone'), action: { label: t('openSettings'), onPress: () => void openSettings() } }
    : { message: t('denied.browser'), action: retry };
  const notice = {
    granted: { title: t('failed.title'), message: t('failed.message'), action: retry },
    unavailable: { title: t('unavailable.title') },
    unasked: { title: t('denied.title'), action: { ...retry, label: t('allow') } },
    denied: { title: t('denied.title'), ...refused },
  }[consent];
  return <EmptyState icon={CameraSlash} tone="neutral" {...notice} />;
}
