import type { ShiftTemplate, WeekRow } from '@keyround/core/roster/records';
import { datesIn, sevenDaysFrom } from '@keyround/core/values/dateRange';
import type { CalendarDate, Instant } from '@keyround/core/values/time';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat, type Format } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { height, radius, space } from '../../theme/measures';
import { makeStyles, useTheme } from '../../theme/useTheme';
import { cached } from '../../utils/cached';
import { joinMeta } from '../../utils/joinMeta';
import { wallClock } from '../../utils/wallClock';

export type PersonWeekProps = {
  person: WeekRow;
  templates: ShiftTemplate[];
  from: CalendarDate;
  timeZone: string;
  isWide: boolean;
  onOpenDay: (personId: string, date: CalendarDate) => void;
};

export const NAME_COLUMN_PT = 210;
/** Hex opacity of a shift's colour behind its text. */
const TINT = '2E';
/** Places in the chart series whose tints are easy to tell apart, and from a warning. */
const SHIFT_COLOURS = [0, 2, 4, 1];

// A week has few distinct dates and instants, and formatting one is slow enough to show while scrolling.
const timesIn = cached((timeZone: string) => cached((at: Instant) => wallClock(at, timeZone).time));
const dayNamesIn = cached((format: Format) => cached((date: CalendarDate) => format.date(date, 'long')));

export const PersonWeek = memo(function PersonWeek({
  person,
  templates,
  from,
  timeZone,
  isWide,
  onOpenDay,
}: PersonWeekProps) {
  const t = useTexts('roster');
  const common = useTexts('common');
  const styles = useStyles();
  const format = useFormat();
  const { chartSeries } = useTheme();
  const timeOf = timesIn(timeZone);
  const hours = (minutes: number) => `${format.number(minutes / 60, 2)} h`;
  const standing =
    person.elsewhere_min > 0
      ? t('elsewhere', { time: hours(person.elsewhere_min) })
      : common(`role.${person.role}`);

  function tintOf(templateId: string) {
    const place = templates.findIndex(({ id }) => id === templateId) % SHIFT_COLOURS.length;
    return { backgroundColor: `${chartSeries[SHIFT_COLOURS[place] ?? 0]}${TINT}` };
  }

  function day(date: CalendarDate) {
    const entries = person.entries.filter((entry) => entry.date === date);
    const leave = person.leaves.find((each) => each.from <= date && date <= each.to);
    const contents = joinMeta([
      leave && t(`leave.${leave.kind}`),
      ...entries.flatMap((entry) => [entry.name, entry.overlaps && t('overlaps')]),
    ]);
    return (
      <Pressable
        key={date}
        role="button"
        aria-label={`${person.name}, ${dayNamesIn(format)(date)}: ${contents || t('free')}`}
        onPress={() => onOpenDay(person.id, date)}
        style={({ pressed }) => [styles.day, pressed && styles.pressed]}
      >
        {leave && (
          <View style={[styles.block, styles.onLeave]}>
            <Icon icon={Sun1} size={16} />
            {isWide && (
              <Text variant="pill" color="secondary" numberOfLines={1}>
                {t(`leave.${leave.kind}`)}
              </Text>
            )}
          </View>
        )}
        {entries.map((entry) =>
          leave ? (
            <Text
              key={entry.id}
              variant="pill"
              color="secondary"
              align="center"
              numberOfLines={1}
              style={styles.struck}
            >
              {isWide ? entry.name : timeOf(entry.starts_at)}
            </Text>
          ) : (
            <View
              key={entry.id}
              style={[styles.block, tintOf(entry.template_id), entry.overlaps && styles.clashing]}
            >
              {entry.overlaps && <Icon icon={Danger} color="danger" size={12} filled />}
              <Text
                variant={isWide ? 'label' : 'pill'}
                color="text"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {isWide ? entry.name : timeOf(entry.starts_at)}
              </Text>
              <Text variant="pill" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.light}>
                {isWide ? `${timeOf(entry.starts_at)}–${timeOf(entry.ends_at)}` : timeOf(entry.ends_at)}
              </Text>
            </View>
          ),
        )}
        {!contents && <View style={[styles.block, styles.free]} />}
      </Pressable>
    );
  }

  return (
    <View style={[styles.card, isWide && styles.across]}>
      <View style={[styles.who, isWide && styles.nameColumn]}>
        <Stack gap="none" fill>
          <Text variant="strong" numberOfLines={1}>
            {person.name}
          </Text>
          <Text variant="meta" color={person.available ? 'secondary' : 'danger'} numberOfLines={1}>
            {person.available ? standing : t('gone')}
          </Text>
        </Stack>
        {person.scheduled_min > 0 && <Pill label={hours(person.scheduled_min)} />}
      </View>
      <View style={[styles.across, isWide && styles.fill]}>{datesIn(sevenDaysFrom(from)).map(day)}</View>
    </View>
  );
});

const useStyles = makeStyles(({ colors, inks }) => ({
  card: { marginBottom: space.small, padding: 2, borderRadius: radius.card, backgroundColor: colors.card },
  across: { flexDirection: 'row' },
  fill: { flex: 1 },
  who: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
  },
  nameColumn: { width: NAME_COLUMN_PT },
  day: { flex: 1, gap: 2, padding: 2, borderRadius: radius.well, outlineColor: colors.accent },
  pressed: { opacity: 0.6 },
  block: {
    flexGrow: 1,
    minHeight: height.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.well,
  },
  free: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.hairline },
  onLeave: { minHeight: 28, backgroundColor: colors.field },
  clashing: { borderWidth: 1, borderColor: inks.danger },
  light: { fontWeight: '500' },
  struck: { fontWeight: '500', textDecorationLine: 'line-through' },
}));
