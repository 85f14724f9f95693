import type { Alert } from '@keyround/core/alerts/contract';
import Alarm from 'iconsax-react-nativejs/dist/esm/Alarm';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import { Button } from '../../components/Button';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useCan } from '../../session/useSession';
import { joinMeta } from '../../utils/joinMeta';
import { EvacuationPins } from '../rollCall/EvacuationPins';
import { useEmergencies } from './Emergencies';
import { alertTitle, answerTo, stageLooks } from './looks';
import { Pin } from './Pin';
import type { OwnSosControl } from './sos/useOwnSos';
import { useTelephone } from './useTelephone';

/** Open alerts stay pinned to every screen until they are resolved. */
export function AlertPins({ screen }: { screen: string }) {
  const emergencies = useEmergencies();
  const takesRollCalls = useCan('attendance.manage');
  if (!emergencies) return null;
  return (
    <>
      <OwnPin {...emergencies.own} />
      {screen !== 'Alert' && screen !== 'Alerts' && <OthersPin alerts={emergencies.takeover.open} />}
      {takesRollCalls && screen !== 'Evacuation' && <EvacuationPins />}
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
