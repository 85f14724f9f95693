import type { BoardState } from '@keyround/core/attendance/records';
import { View } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/useTexts';
import { radius, space } from '../../../theme/measures';
import type { Tone } from '../../../theme/palette';
import { useIsWide } from '../../../theme/useIsWide';
import { makeStyles, useTheme } from '../../../theme/useTheme';
import { IN_COLUMN_SCALE } from '../../../theme/useLargeText';

type Props = {
  counts: Record<BoardState, number>;
  chosen: BoardState | undefined;
  onChoose: (state?: BoardState) => void;
};

export const stateTones: Record<BoardState, Tone> = {
  present: 'good',
  late: 'warning',
  absent: 'danger',
  due: 'neutral',
  unscheduled: 'accent',
  on_leave: 'neutral',
};

/** The day's figures. Each narrows the list to those behind it. */
export function StateCounts({ counts, chosen, onChoose }: Props) {
  const t = useTexts('attendance');
  const styles = useStyles();
  const { washes } = useTheme();
  const isWide = useIsWide();
  return (
    <View style={styles.card}>
      {(Object.keys(stateTones) as BoardState[]).map((state) => (
        <Tappable
          key={state}
          role="checkbox"
          aria-checked={state === chosen}
          aria-label={`${t(`state.${state}`)}: ${counts[state]}`}
          onPress={() => onChoose(state === chosen ? undefined : state)}
          style={[
            styles.figure,
            isWide && styles.inOneRow,
            state === chosen && [styles.chosen, { backgroundColor: washes[stateTones[state]] }],
          ]}
        >
          <Text variant="figure" color={counts[state] > 0 ? stateTones[state] : 'secondary'}>
            {counts[state]}
          </Text>
          <Text maxFontSizeMultiplier={IN_COLUMN_SCALE} variant="label" align="center">
            {t(`state.${state}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: space.tight,
    padding: space.tight,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  figure: {
    flexGrow: 1,
    flexBasis: '33%',
    alignItems: 'center',
    paddingVertical: space.small,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.well,
  },
  inOneRow: { flexBasis: 0 },
  chosen: { borderColor: colors.accent },
}));
