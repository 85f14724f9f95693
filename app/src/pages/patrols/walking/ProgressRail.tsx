import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTexts } from '../../../i18n/useTexts';
import { radius, space } from '../../../theme/measures';
import { makeStyles, useTheme } from '../../../theme/useTheme';
import { isOpen, type StopProgress } from '../progress';

const DOT_PT = 24;
/** More than fit a small phone become the segments of a bar. */
const MAX_DOTS = 9;
const TICK = 'M7.5 12.5l3 3 6-6.5';
const CROSS = 'M8.5 8.5l7 7m0-7l-7 7';

export function ProgressRail({ stops }: { stops: readonly StopProgress[] }) {
  const t = useTexts('patrols');
  const styles = useStyles();
  const next = stops.find(isOpen);
  const asBar = stops.length > MAX_DOTS;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('scanned')}
      aria-valuemin={0}
      aria-valuemax={stops.length}
      aria-valuenow={stops.filter(({ scan }) => scan).length}
      style={[styles.rail, asBar && styles.bar]}
    >
      {stops.map((stop, index) =>
        asBar ? (
          <View
            key={stop.id}
            style={[styles.segment, stop.skip && styles.skipped, stop.scan && styles.reached]}
          />
        ) : (
          <Fragment key={stop.id}>
            {index > 0 && <View style={[styles.link, (stop === next || !isOpen(stop)) && styles.reached]} />}
            <Dot stop={stop} isNext={stop === next} />
          </Fragment>
        ),
      )}
    </View>
  );
}

function Dot({ stop, isNext }: { stop: StopProgress; isNext: boolean }) {
  const styles = useStyles();
  const { inks } = useTheme();
  if (isOpen(stop)) {
    return (
      <View style={[styles.dot, styles.open, isNext && styles.next]}>
        {isNext && <View style={styles.pip} />}
      </View>
    );
  }
  return (
    <View style={[styles.dot, stop.scan ? styles.reached : styles.skipped]}>
      <Svg width={DOT_PT} height={DOT_PT}>
        <Path
          d={stop.scan ? TICK : CROSS}
          stroke={stop.scan ? inks.onAccent : inks.onMain}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rail: { flexDirection: 'row', alignItems: 'center', padding: space.tight },
  bar: { columnGap: 1 },
  segment: { flex: 1, height: 10, borderRadius: 3, backgroundColor: colors.hairline },
  link: { flex: 1, height: 3, backgroundColor: colors.hairline },
  dot: {
    width: DOT_PT,
    height: DOT_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  open: { borderWidth: 2, borderColor: colors.outline, backgroundColor: colors.card },
  next: { borderColor: colors.accent },
  pip: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
  reached: { backgroundColor: colors.accent },
  skipped: { backgroundColor: colors.alarm },
}));
