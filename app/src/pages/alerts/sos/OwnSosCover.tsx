import type { Alert } from '@keyround/core/alerts/contract';
import { UNANSWERED_MS } from '@keyround/core/alerts/rules';
import { msBetween, SECOND_MS } from '@keyround/core/values/time';
import Alarm from 'iconsax-react-nativejs/dist/esm/Alarm';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import { useWindowDimensions, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/list/ListRow';
import { ScreenChromeContext } from '../../../components/screen/chrome';
import { Screen } from '../../../components/screen/Screen';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Well } from '../../../components/Well';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useSites } from '../../../services/sites';
import { useSession } from '../../../session/useSession';
import { useSignal } from '../../../utils/signal';
import { Cover } from '../Cover';
import { alertTitle, stageLooks } from '../looks';
import { Pin } from '../Pin';
import { useTelephone } from '../useTelephone';
import { CallEmergency, CallSupervisor, TextSupervisor } from './HelpActions';
import type { OwnSos } from './ownSos';
import { SosButton } from './SosButton';
import type { OwnSosControl } from './useOwnSos';

type Props = {
  sos: OwnSos;
  control: OwnSosControl;
  /** Someone else's, which takes the screen when this one is closed. */
  waiting?: Alert;
};

/** Up to this, the three ways to get help need the picture's room. */
const SHORT_SCREEN_PT = 700;

/** What the sender sees: whether anyone knows, and the ways to get help that need no data. */
export function OwnSosCover({ sos, control, waiting }: Props) {
  const t = useTexts('alerts');
  const common = useTexts('common');
  const format = useFormat();
  const { nameOf } = useSites();
  const { height } = useWindowDimensions();
  const isReachable = useSignal(useSession().reachable);
  const elapsedMs = msBetween(sos.since, useNow(SECOND_MS));

  const { stage, by, safe } = sos;
  const { icon, tone } = stageLooks[stage];
  const title = t(`own.${stage}`, { name: by?.name ?? '' });
  const isUnanswered = stage === 'not_sent' || stage === 'sent';
  const reachesNobody = stage === 'sent' && !control.hasResponders;
  const { contacts, emergencyPhone } = control.numbers;
  const first = by?.phone ? { ...by, site_id: null } : contacts[0];
  const others = contacts.filter(({ phone }) => phone !== first?.phone);
  // A duty phone may be a landline, which takes no texts.
  const mobile = contacts.find(({ name }) => name !== null);
  const offersEverything = isUnanswered && (elapsedMs >= UNANSWERED_MS || reachesNobody || !first);

  const lastAction =
    stage !== 'resolved' && safe === 'unsaid'
      ? { label: t('imSafe'), onPress: control.saySafe }
      : { label: t('backToApp'), onPress: control.hide };

  return (
    <Cover label={title} onClose={control.hide}>
      <ScreenChromeContext
        value={{
          onBack: control.hide,
          trailing: <SosButton onSend={control.send} onInterrupted={control.interrupted.carryOn} />,
        }}
      >
        <Screen
          title={t('own.title')}
          subtitle={[common('ago', { span: format.stopwatch(elapsedMs) }), nameOf(sos.siteId)]}
          footer={<Button {...lastAction} variant="quiet" />}
        >
          {waiting && (
            <Pin tone="danger" icon={Alarm} message={alertTitle(t, waiting)} onPress={control.hide} />
          )}
          <Card>
            <View role="alert" aria-live="assertive">
              <Stack align="center" gap="small">
                {height > SHORT_SCREEN_PT && <Well icon={icon} tone={tone} size={64} />}
                <Text variant="title" color={tone} heading={2} align="center" maxFontSizeMultiplier={1.3}>
                  {title}
                </Text>
                <Text color="secondary" align="center">
                  {t(reachesNobody ? 'own.nobody' : `own.${stage}.message`)}
                </Text>
              </Stack>
            </View>
          </Card>
          {stage === 'sent' && !isReachable && <Banner message={t('own.cannotHear')} />}
          {stage !== 'resolved' && safe !== 'unsaid' && (
            <Banner tone={safe === 'sent' ? 'good' : 'warning'} message={t(`safe.${safe}`)} />
          )}
          {first ? <CallSupervisor contact={first} /> : <Banner message={t('noNumber')} />}
          {offersEverything && first && <TextSupervisor contact={mobile ?? first} sos={sos} />}
          {offersEverything && <CallEmergency phone={emergencyPhone} />}
          {stage !== 'resolved' && (
            <OtherNumbers contacts={others} emergencyPhone={offersEverything ? '' : emergencyPhone} />
          )}
        </Screen>
      </ScreenChromeContext>
    </Cover>
  );
}

function OtherNumbers({ contacts, emergencyPhone }: OwnSosControl['numbers']) {
  const t = useTexts('alerts');
  const common = useTexts('common');
  const { call } = useTelephone();
  const { nameOf } = useSites();
  if (contacts.length === 0 && !emergencyPhone) return null;
  return (
    <Section title={t('otherNumbers')}>
      {emergencyPhone !== '' && (
        <ListRow
          icon={Call}
          tone="danger"
          title={t('emergencyNumber')}
          meta={emergencyPhone}
          onPress={() => call(emergencyPhone)}
        />
      )}
      {contacts.map(({ name, phone, site_id }) => (
        <ListRow
          key={phone}
          icon={Call}
          tone="good"
          title={name ?? t('dutyPhone')}
          meta={[site_id ? nameOf(site_id) : common('role.admin'), phone]}
          onPress={() => call(phone)}
        />
      ))}
    </Section>
  );
}
