import type { WeekRow } from '@keyround/core/roster/records';
import { datesIn, sevenDaysFrom } from '@keyround/core/values/dateRange';
import type { CalendarDate } from '@keyround/core/values/time';
import { useContext } from 'react';
import { View } from 'react-native';
import { FootRoomContext } from '../../components/screen/chrome';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScrollDirection } from '../../hooks/useScrollDirection';
import { useFormat } from '../../i18n/useFormat';
import { radius, space } from '../../theme/measures';
import { useIsWide } from '../../theme/useIsWide';
import { makeStyles } from '../../theme/useTheme';
import { NAME_COLUMN_PT, PersonWeek, type PersonWeekProps } from './PersonWeek';

type Props = Omit<PersonWeekProps, 'person' | 'isWide'> & {
  people: WeekRow[];
  today: CalendarDate;
  onRefresh: () => unknown;
};

/** Seven days across, under a heading that stays in view. */
export function WeekGrid({ people, today, onRefresh, ...shared }: Props) {
  const styles = useStyles();
  const { LongList } = useDevice();
  const format = useFormat();
  const isWide = useIsWide();
  const footRoom = useContext(FootRoomContext);
  const refreshControl = usePullToRefresh(onRefresh);
  const scrollDirection = useScrollDirection();
  return (
    <View style={[styles.grid, { marginBottom: -footRoom }]}>
      <View aria-hidden style={[styles.heading, isWide && styles.besideNames]}>
        {datesIn(sevenDaysFrom(shared.from)).map((date) => (
          <View key={date} style={[styles.day, isWide && styles.onOneLine, date === today && styles.today]}>
            <Text
              variant={isWide ? 'label' : 'pill'}
              color={date === today ? 'onMain' : 'secondary'}
              numberOfLines={1}
            >
              {format.date(date, 'shortWeekday')}
            </Text>
            <Text variant="value" color={date === today ? 'onMain' : 'text'}>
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
        renderItem={({ item }) => <PersonWeek {...shared} person={item} isWide={isWide} />}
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
