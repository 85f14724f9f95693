import type { WeekRow } from '@keyround/core/roster/records';
import { datesIn, sevenDaysFrom } from '@keyround/core/values/dateRange';
import type { CalendarDate } from '@keyround/core/values/time';
import { useContext, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FootRoomContext } from '../../components/screen/chrome';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScrollDirection } from '../../hooks/useScrollDirection';
import { useFormat } from '../../i18n/useFormat';
import { height, radius, space } from '../../theme/measures';
import { useIsWide } from '../../theme/useIsWide';
import { makeStyles } from '../../theme/useTheme';
import { IN_COLUMN_SCALE } from '../../theme/useLargeText';
import { NAME_COLUMN_PT, PersonWeek, type PersonWeekProps } from './PersonWeek';

type Props = Omit<PersonWeekProps, 'person' | 'dates' | 'isWide' | 'dayPt'> & {
  from: CalendarDate;
  people: WeekRow[];
  today: CalendarDate;
  onRefresh: () => unknown;
};

/** The side bar, the gutters and the names. */
const BESIDE_WIDE_DAYS_PT = 300 + NAME_COLUMN_PT;
const NARROWEST_CARD_PT = 7 * height.touch + space.tight;

/** Seven days across, under a heading that stays in view. */
export function WeekGrid({ people, from, today, onRefresh, ...shared }: Props) {
  const styles = useStyles();
  const { LongList } = useDevice();
  const format = useFormat();
  const isWide = useIsWide();
  const footRoom = useContext(FootRoomContext);
  const refreshControl = usePullToRefresh(onRefresh);
  const scrollDirection = useScrollDirection();
  const dates = useMemo(() => datesIn(sevenDaysFrom(from)), [from]);
  const { width, fontScale } = useWindowDimensions();
  // On a small phone the cards reach into the gutters, so that a day is as wide as a thumb.
  const reachPt = Math.max(0, NARROWEST_CARD_PT - (width - 2 * space.gutter)) / 2;
  const weekPt = width - (isWide ? BESIDE_WIDE_DAYS_PT : 2 * (space.gutter - reachPt));
  const layout = { dates, isWide, dayPt: (weekPt / 7 - space.tight) / fontScale };
  return (
    <View
      style={[styles.grid, { marginBottom: -footRoom, marginHorizontal: -Math.min(reachPt, space.gutter) }]}
    >
      <View aria-hidden style={[styles.heading, isWide && styles.besideNames]}>
        {dates.map((date) => (
          <View key={date} style={[styles.day, isWide && styles.onOneLine, date === today && styles.today]}>
            <Text
              maxFontSizeMultiplier={IN_COLUMN_SCALE}
              variant={isWide ? 'label' : 'pill'}
              color={date === today ? 'onMain' : 'secondary'}
              numberOfLines={1}
            >
              {format.date(date, 'shortWeekday')}
            </Text>
            <Text
              maxFontSizeMultiplier={IN_COLUMN_SCALE}
              variant="value"
              color={date === today ? 'onMain' : 'text'}
            >
              {Number(date.slice(8))}
            </Text>
          </View>
        ))}
      </View>
      <LongList
        {...scrollDirection}
        data={people}
        batchRows={2}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => <PersonWeek {...shared} {...layout} person={item} />}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: footRoom }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flex: 1, gap: space.tight },
  heading: { flexDirection: 'row', gap: space.tight, paddingHorizontal: space.tight },
  besideNames: { paddingLeft: NAME_COLUMN_PT + space.tight },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.tight,
    borderRadius: radius.well,
  },
  onOneLine: { flexDirection: 'row', gap: space.tight, paddingVertical: 6 },
  today: { backgroundColor: colors.main },
}));
