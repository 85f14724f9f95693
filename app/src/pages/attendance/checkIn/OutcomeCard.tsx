import type { Stay } from '@keyround/core/attendance/records';
import type { Instant } from '@keyround/core/values/time';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Reveal } from '../../../components/Reveal';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useUnsent } from '../../../outbox/useOutbox';
import { goInstead } from '../../../routes/navigate';
import { claimInstead } from '../../../services/attendanceOffline';
import { useSites } from '../../../services/sites';
import { radius, space } from '../../../theme/measures';
import { useTheme } from '../../../theme/useTheme';
import { joinMeta } from '../../../utils/joinMeta';
import { useStayWords } from '../useStayWords';

/** A check-in or check-out that has just been stored on the device. */
export type Made = { id: string; type: 'in' | 'out'; siteId: string; at: Instant };

type Props = { made: Made; stays: Stay[] };

const looks = {
  confirmed: { icon: TickCircle, tone: 'good' },
  saved: { icon: CloudCross, tone: 'warning' },
  refused: { icon: CloseCircle, tone: 'danger' },
} as const;

/** Takes over the gate's card, and changes again when the server answers. */
export function OutcomeCard({ made, stays }: Props) {
  const t = useTexts('attendance');
  const format = useFormat();
  const words = useStayWords();
  const { washes } = useTheme();
  const zone = useSites().zoneOf(made.siteId);
  const unsent = useUnsent(made.id);
  const stay = stays.find(({ id, check_out_id }) => made.id === id || made.id === check_out_id);
  const status = made.type === 'in' ? stay?.in_status : stay?.out_status;
  const unsentLook = unsent?.refusal ? looks.refused : looks.saved;
  const { icon, tone } = unsent ? unsentLook : looks.confirmed;
  // The claim takes the record's place, so there is nothing here to come back to.
  const remedy = unsent?.refusal && claimInstead(unsent, goInstead);

  return (
    <>
      <Card>
        <Reveal style={[styles.stage, { backgroundColor: washes[tone] }]}>
          <Icon icon={icon} color={tone} size={64} filled={!unsent} />
          <View role="status" aria-live="polite" style={styles.words}>
            <Text variant="compactTitle" color={tone} heading={2} align="center">
              {t(unsent?.refusal ? 'done.refused' : `done.${made.type}`)}
            </Text>
            <Text variant="label" color={tone} align="center">
              {unsent?.refusal?.message ?? t(unsent ? 'done.savedFully' : 'done.confirmed')}
            </Text>
          </View>
        </Reveal>
        <Stack gap="tight" align="center">
          <Text variant="clock">{format.timeWithSeconds(made.at, zone)}</Text>
          <Row gap="small" justify="center" wrap>
            <Text variant="meta">
              {joinMeta([format.dateOf(made.at, zone, 'long'), stay && words.length(stay)])}
            </Text>
            {status && <Pill {...words.statusPill(status)} />}
          </Row>
        </Stack>
      </Card>
      {remedy && <Button {...remedy} variant="accent" />}
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    minHeight: 170,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    padding: space.inset,
    borderRadius: radius.well,
  },
  words: { gap: space.tight, maxWidth: 280 },
});
