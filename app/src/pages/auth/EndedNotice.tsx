import { Banner } from '../../components/Banner';
import { useTexts } from '../../i18n/useTexts';
import { useDeviceState } from '../../redux/store';
import { SignedOutHelp } from '../alerts/sos/SignedOutHelp';
import { LeftAtSignOut } from '../sync/LeftBehind';

/** Says why the sign-in screen has come back unasked, and shows what the person still needs from the device. */
export function EndedNotice() {
  const t = useTexts('auth');
  const person = useDeviceState((state) => state.ended);
  if (!person) return null;
  return (
    <>
      <Banner title={t('ended.title')} message={t('ended.message')} />
      <SignedOutHelp userId={person.id} />
      <LeftAtSignOut person={person} />
    </>
  );
}
