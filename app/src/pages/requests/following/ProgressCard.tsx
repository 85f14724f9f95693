import type { FollowedRequest } from '@keyround/core/requests/records';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import DirectInbox from 'iconsax-react-nativejs/dist/esm/DirectInbox';
import Like1 from 'iconsax-react-nativejs/dist/esm/Like1';
import PauseCircle from 'iconsax-react-nativejs/dist/esm/PauseCircle';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Well } from '../../../components/Well';
import { useTexts } from '../../../i18n/useTexts';
import { radius, space } from '../../../theme/measures';
import { makeStyles } from '../../../theme/useTheme';
import { progressTones } from '../useRequestWords';

const stages = ['submitted', 'accepted', 'in_progress', 'resolved'] as const;
const icons = {
  submitted: DirectInbox,
  accepted: Like1,
  in_progress: Setting2,
  on_hold: PauseCircle,
  resolved: TickCircle,
  rejected: CloseCircle,
  withdrawn: CloseCircle,
};

/** Where a request stands, at a glance and in one sentence. */
export function ProgressCard({ request: { progress, reject_reason } }: { request: FollowedRequest }) {
  const t = useTexts('requests');
  const styles = useStyles();
  const reached = stages.indexOf(
    progress === 'on_hold' ? 'in_progress' : (progress as (typeof stages)[number]),
  );
  const fill = progress === 'resolved' ? styles.finished : styles.reached;

  return (
    <Card tile style={styles.card}>
      <View aria-live="polite">
        <Stack align="center" gap="small">
          <Well
            icon={icons[progress]}
            tone={progress === 'submitted' ? 'accent' : progressTones[progress]}
            size={64}
          />
          <Text variant="compactTitle" heading={2} align="center">
            {t(`headline.${progress}`)}
          </Text>
          <Text color={reject_reason ? 'text' : 'secondary'} align="center">
            {progress === 'rejected' ? reject_reason : t(`next.${progress}`)}
          </Text>
        </Stack>
      </View>
      {reached >= 0 && (
        <View aria-hidden style={styles.stages}>
          {stages.map((stage, index) => (
            <View key={stage} style={styles.stage}>
              <View style={[styles.bar, index <= reached && fill]} />
              <Text
                variant="pill"
                color={index === reached ? 'text' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {t(`progress.${stage}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, fills }) => ({
  card: { gap: space.section, paddingTop: space.section },
  stages: { flexDirection: 'row', gap: space.tight },
  stage: { flex: 1, gap: space.small },
  bar: { height: 8, borderRadius: radius.round, backgroundColor: colors.track },
  reached: { backgroundColor: fills.accent },
  finished: { backgroundColor: fills.good },
}));
