import { ScrollView, View } from 'react-native';
import { Card } from '../../components/Card';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useRead } from '../../services/useRead';
import { radius, space } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';

type Props = { siteId?: string; chosen?: string; onChoose: (from: string | undefined) => void };

const BAR_PT = 40;

/** How many orders the plans will make each week. Choosing a week narrows the list to its plans. */
export function ComingWeeks({ siteId, chosen, onChoose }: Props) {
  const t = useTexts('pmPlans');
  const format = useFormat();
  const styles = useStyles();
  const weeks = useRead('getPmForecast', { site_id: siteId }).data?.weeks ?? [];
  const busiest = Math.max(0, ...weeks.map(({ orders }) => orders));
  if (busiest === 0) return null;

  return (
    <Card title={t('comingWeeks')}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.weeks}>
        <View role="radiogroup" aria-label={t('comingWeeks')} style={styles.weeks}>
          {weeks.map(({ from, orders }) => (
            <Tappable
              key={from}
              role="radio"
              aria-checked={from === chosen}
              aria-label={t('weekOf', { date: format.date(from, 'short'), count: orders })}
              onPress={() => onChoose(from === chosen ? undefined : from)}
              style={[styles.week, from === chosen && styles.chosen]}
            >
              <Text variant="value" evenDigits>
                {format.number(orders)}
              </Text>
              <View style={styles.track}>
                <View style={[styles.bar, { height: (orders / busiest) * BAR_PT }]} />
              </View>
              <Text variant="meta" color={from === chosen ? 'accent' : undefined}>
                {format.date(from, 'short')}
              </Text>
            </Tappable>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, washes }) => ({
  weeks: { flexGrow: 1, flexDirection: 'row' },
  week: {
    flexGrow: 1,
    minWidth: 58,
    alignItems: 'center',
    gap: space.tight,
    padding: space.tight,
    borderRadius: radius.well,
  },
  chosen: { backgroundColor: washes.accent },
  track: {
    width: 28,
    height: BAR_PT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: space.small,
    backgroundColor: colors.field,
  },
  bar: { backgroundColor: colors.accent },
}));
