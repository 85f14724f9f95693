import type { Alert } from '@keyround/core/alerts/contract';
import Alarm from 'iconsax-react-nativejs/dist/esm/Alarm';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import type { ComponentProps } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { joinMeta } from '../../utils/joinMeta';
import { useEmergencies } from './Emergencies';
import { alertTitle, answerTo, stageLooks } from './looks';
import type { OwnSosControl } from './sos/useOwnSos';
import { useTelephone } from './useTelephone';

/** Open alerts stay pinned to every screen until they are resolved. */
export function AlertPins({ screen }: { screen: string }) {
  const emergencies = useEmergencies();
  if (!emergencies) return null;
  return (
    <>
      <OwnPin {...emergencies.own} />
      {screen !== 'Alert' && screen !== 'Alerts' && <OthersPin alerts={emergencies.takeover.open} />}
    </>
  );
}

function OwnPin({ sos, numbers, isShown, show }: OwnSosControl) {
  const t = useTexts('alerts');
  const { call } = useTelephone();
  if (!sos || isShown) return null;
  const [contact] = sos.by ? [] : numbers.contacts;
  const message = joinMeta([t('own.title'), t(`own.${sos.stage}`, { name: sos.by?.name ?? '' })]);
  return (
    <>
      <Pin {...stageLooks[sos.stage]} message={message} onPress={show} />
      {contact && <Button label={t('callSupervisor')} icon={Call} onPress={() => call(contact.phone)} />}
    </>
  );
}

function OthersPin({ alerts }: { alerts: Alert[] }) {
  const t = useTexts('alerts');
  const [first, second] = alerts;
  const look = { tone: 'danger', icon: Alarm } as const;
  if (!first) return null;
  if (second)
    return <Pin {...look} message={t('several', { count: alerts.length })} onPress={() => go('Alerts')} />;
  const message = joinMeta([alertTitle(t, first), answerTo(t, first)]);
  return <Pin {...look} message={message} onPress={() => go('Alert', { id: first.id })} />;
}

function Pin({ onPress, ...banner }: ComponentProps<typeof Banner> & { onPress: () => void }) {
  return (
    <Tappable onPress={onPress} aria-label={banner.message}>
      <Banner {...banner} trailing={<Icon icon={ArrowRight2} color={banner.tone} size={14} />} />
    </Tappable>
  );
}
