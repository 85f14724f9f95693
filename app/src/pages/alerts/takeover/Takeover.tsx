import type { Alert } from '@keyround/core/alerts/contract';
import { msBetween, SECOND_MS, type Instant } from '@keyround/core/values/time';
import { StatusBar } from 'expo-status-bar';
import Alarm from 'iconsax-react-nativejs/dist/esm/Alarm';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { Columns } from '../../../components/detail/Columns';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useSites } from '../../../services/sites';
import { contentWidth, space } from '../../../theme/measures';
import { useIsWide } from '../../../theme/useIsWide';
import { makeStyles } from '../../../theme/useTheme';
import { joinMeta } from '../../../utils/joinMeta';
import { AlertMap, CallSender } from '../AlertScene';
import { Cover } from '../Cover';
import { answerTo, stageLooks } from '../looks';
import { OthersOnSite } from '../OthersOnSite';
import { TakeoverActions } from './TakeoverActions';
import type { TakeoverControl } from './useTakeover';

type Props = { alert: Alert; control: TakeoverControl };

/** An SOS on a manager's whole screen. */
export function Takeover({ alert, control }: Props) {
  const styles = useStyles();
  const t = useTexts('alerts');
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { height } = useWindowDimensions();
  const now = useNow(SECOND_MS);

  const { name } = alert.sender;
  const title = t(alert.drill ? 'drillFrom' : 'needsHelp', { name });
  const answer = answerTo(t, alert);
  const isEmergency = control.ringing.some(({ drill }) => !drill);
  const actions = <TakeoverActions alert={alert} control={control} />;

  return (
    <Cover label={title} onClose={control.ringing.length === 0 ? control.close : undefined}>
      <StatusBar style="light" />
      <View style={[styles.page, isEmergency && styles.alarming, { paddingTop: insets.top }]}>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[styles.column, styles.body, isWide && styles.centred]}
        >
          {control.shown.length > 1 && <AlertSwitch alert={alert} control={control} />}
          <Headline alert={alert} title={title} now={now} />
          {alert.drill && <Banner tone="accent" title={t('drill.isTest')} message={t('drill.whatToDo')} />}
          {answer && <Banner tone="good" message={answer} />}
          {alert.safe_at && <Banner tone="good" message={t('saysSafe', { name })} />}
          <Columns
            aside={
              <>
                <CallSender sender={alert.sender} />
                {isWide && actions}
                <OthersOnSite key={alert.id} alert={alert} />
              </>
            }
          >
            <AlertMap key={alert.id} alert={alert} now={now} heightPt={height * (isWide ? 0.46 : 0.32)} />
          </Columns>
        </ScrollView>
        {!isWide && (
          <View style={[styles.column, { paddingBottom: Math.max(insets.bottom, space.gap) }]}>
            {actions}
          </View>
        )}
      </View>
    </Cover>
  );
}

function Headline({ alert, title, now }: { alert: Alert; title: string; now: Instant }) {
  const t = useTexts('alerts');
  const common = useTexts('common');
  const format = useFormat();
  const scan = alert.last_checkpoint;
  const since = common('ago', { span: format.stopwatch(msBetween(alert.raised_at, now)) });
  return (
    <Stack gap="tight">
      <Text variant="overline" color="onMain" evenDigits>
        {joinMeta([t(alert.drill ? 'drill' : 'emergency'), since])}
      </Text>
      <Text variant="figure" color="onMain" heading={1} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text color="onMain">
        {joinMeta([
          useSites().nameOf(alert.site_id) || t('noSite'),
          scan && t('lastScan', { name: scan.name, when: format.ago(scan.at, now) }),
        ])}
      </Text>
    </Stack>
  );
}

function AlertSwitch({ alert, control }: Props) {
  const styles = useStyles();
  const t = useTexts('alerts');
  const label = t('several', { count: control.shown.length });
  return (
    <Stack gap="small">
      <Text variant="strong" color="onMain">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.switch}>
        {control.shown.map(({ id, sender, status, drill }) => (
          <Chip
            key={id}
            role="radio"
            label={drill ? t('drill') : sender.name}
            aria-label={joinMeta([drill && t('drill'), sender.name, t(`status.${status}`)])}
            icon={status === 'active' ? Alarm : stageLooks.acknowledged.icon}
            selected={id === alert.id}
            onPress={() => control.choose(id)}
          />
        ))}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.main },
  alarming: { backgroundColor: colors.alarm },
  column: {
    width: '100%',
    maxWidth: contentWidth.wide,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  body: { gap: space.gap, paddingTop: space.section, paddingBottom: space.gap },
  centred: { flexGrow: 1, justifyContent: 'center' },
  switch: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small, marginBottom: space.tight },
}));
