import { Banner } from '../../../components/Banner';
import { useTexts } from '../../../i18n/useTexts';
import { CallEmergency, CallSupervisor } from './HelpActions';
import { useLifelineOf } from './lifeline';

/** On the sign-in screen, for someone whose session was ended for them. */
export function SignedOutHelp({ userId }: { userId: string }) {
  const t = useTexts('alerts');
  const lifeline = useLifelineOf(userId);
  if (!lifeline) return null;
  const { contacts, emergencyPhone, hasUnsentSos } = lifeline;
  return (
    <>
      {hasUnsentSos && <Banner tone="danger" title={t('own.not_sent')} message={t('signedOut')} />}
      {contacts[0] && <CallSupervisor contact={contacts[0]} />}
      {hasUnsentSos && <CallEmergency phone={emergencyPhone} />}
    </>
  );
}
