import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../theme/measures';
import type { Tone } from '../../theme/palette';
import { makeStyles, useTheme } from '../../theme/useTheme';
import { joinMeta, type Meta } from '../../utils/joinMeta';
import { Text } from '../Text';

export interface TimelineEvent {
  title: string;
  meta?: Meta;
  /** What someone wrote. */
  note?: string | null;
  tone?: Tone;
  /** Photos, a pill or a link. */
  extra?: ReactNode;
}

type Props = { events: readonly TimelineEvent[] };

export function Timeline({ events }: Props) {
  const styles = useStyles();
  const { fills } = useTheme();
  return (
    <View role="list">
      {events.map(({ title, meta, note, tone = 'good', extra }, index) => {
        const continues = index < events.length - 1;
        return (
          <View key={index} role="listitem" style={styles.event}>
            <View style={styles.rail}>
              <View style={[styles.dot, { backgroundColor: fills[tone] }]} />
              {continues && <View style={styles.line} />}
            </View>
            <View style={[styles.words, continues && styles.spaced]}>
              <Text variant="value">{title}</Text>
              {meta ? <Text variant="meta">{joinMeta(meta)}</Text> : null}
              {note ? (
                <Text variant="small" selectable>
                  {note}
                </Text>
              ) : null}
              {extra}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  event: { flexDirection: 'row', gap: space.gap },
  rail: { alignItems: 'center', gap: 5, paddingTop: 5 },
  dot: { width: 10, height: 10, borderRadius: radius.round },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.hairline },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: 14 },
}));
