import type { Contact } from '@keyround/core/alerts/contract';
import { mapLink } from '@keyround/core/alerts/rules';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Hospital from 'iconsax-react-nativejs/dist/esm/Hospital';
import MessageText from 'iconsax-react-nativejs/dist/esm/MessageText';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Icon, type Glyph } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/useTexts';
import { useSites } from '../../../services/sites';
import { useMe } from '../../../session/useSession';
import { radius, space } from '../../../theme/measures';
import { makeStyles } from '../../../theme/useTheme';
import { joinMeta, type Meta } from '../../../utils/joinMeta';
import { useTelephone } from '../useTelephone';
import type { OwnSos } from './ownSos';

type ActionProps = { label: string; detail: Meta; icon: Glyph; alarming?: boolean; onPress: () => void };

export function CallSupervisor({ contact: { name, phone } }: { contact: Contact }) {
  const t = useTexts('alerts');
  const { call } = useTelephone();
  const detail = [name ?? t('dutyPhone'), phone.replaceAll(' ', '\u00A0')];
  return <HelpAction label={t('callSupervisor')} detail={detail} icon={Call} onPress={() => call(phone)} />;
}

export function TextSupervisor({ contact, sos: { siteId, position } }: { contact: Contact; sos: OwnSos }) {
  const t = useTexts('alerts');
  const { text } = useTelephone();
  const site = useSites().nameOf(siteId);
  const sentences = [
    t('text.help', { name: useMe().name }),
    site && `${site}.`,
    position && t('text.position', { link: mapLink(position.lat, position.lng) }),
  ];
  return (
    <HelpAction
      label={t('textSupervisor')}
      detail={[contact.name ?? t('dutyPhone'), t(position ? 'text.withPosition' : 'text.ready')]}
      icon={MessageText}
      onPress={() => text(contact.phone, sentences.filter(Boolean).join(' '))}
    />
  );
}

export function CallEmergency({ phone }: { phone: string }) {
  const t = useTexts('alerts');
  const { call } = useTelephone();
  if (!phone) return <Banner tone="danger" message={t('noEmergencyNumber')} />;
  return (
    <HelpAction
      alarming
      label={t('callEmergency')}
      detail={phone}
      icon={Hospital}
      onPress={() => call(phone)}
    />
  );
}

/** Larger than any other button, and the number stays in sight for a device that cannot dial. */
function HelpAction({ label, detail, icon, alarming, onPress }: ActionProps) {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={[styles.action, alarming && styles.alarming]}>
      <Stack gap="none" fill>
        <Text variant="cardTitle" color="onMain">
          {label}
        </Text>
        <Text variant="small" color="onMain">
          {joinMeta(detail)}
        </Text>
      </Stack>
      <View style={styles.well}>
        <Icon icon={icon} color="onMain" size={22} filled />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  action: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.gap,
    paddingLeft: 18,
    paddingRight: space.inset,
    borderRadius: radius.card,
    backgroundColor: colors.main,
  },
  alarming: { backgroundColor: colors.alarm },
  well: { padding: 11, borderRadius: radius.well, backgroundColor: colors.onMainWash },
}));
