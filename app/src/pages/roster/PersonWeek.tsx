import type { ShiftTemplate, WeekRow } from '@keyround/core/roster/records';
import type { CalendarDate, Instant } from '@keyround/core/values/time';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { unlayered } from '../../theme/browserOnly';
import { height, radius, space } from '../../theme/measures';
import { makeStyles, styleForEach } from '../../theme/useTheme';
import { joinMeta } from '../../utils/joinMeta';
import { linesFor } from '../../utils/linesFor';

export type PersonWeekProps = {
  person: WeekRow;
  templates: ShiftTemplate[];
  dates: CalendarDate[];
  timeZone: string;
  isWide: boolean;
  /** The room for a day's text. */
  dayPt: number;
  onOpenDay: (personId: string, date: CalendarDate) => void;
};

export const NAME_COLUMN_PT = 210;
/** What the hours leave of that column. */
const NAME_PT = 110;
/** Hex opacity of a shift's colour behind its text. */
const TINT = '2E';
/** Places in the chart series whose tints are easy to tell apart, and from a warning. */
const SHIFT_COLOURS = [0, 2, 4, 1];

export const PersonWeek = memo(function PersonWeek({
  person,
  templates,
  dates,
  timeZone,
  isWide,
  dayPt,
  onOpenDay,
}: PersonWeekProps) {
  const t = useTexts('roster');
  const common = useTexts('common');
  const styles = useStyles();
  const format = useFormat();
  const tints = useTints();
  const timeOf = (at: Instant) => format.time(at, timeZone);
  const hours = (minutes: number) => `${format.number(minutes / 60, 2)} h`;
  const standing =
    person.elsewhere_min > 0
      ? t('elsewhere', { time: hours(person.elsewhere_min) })
      : common(`role.${person.role}`);
  const about = person.available ? standing : t('gone');

  function tintOf(templateId: string) {
    const place = templates.findIndex(({ id }) => id === templateId) % SHIFT_COLOURS.length;
    return tints[SHIFT_COLOURS[place] ?? 0];
  }

  function shift(entry: WeekRow['entries'][number]) {
    const [start, end] = [timeOf(entry.starts_at), timeOf(entry.ends_at)];
    const [upper, lower] = isWide ? [entry.name, `${start}–${end}`] : [start, end];
    return (
      <View
        key={entry.id}
        style={[styles.block, tintOf(entry.template_id), entry.overlaps && styles.clashing]}
      >
        {entry.overlaps && <Icon icon={Danger} color="danger" size={12} filled />}
        <Text
          variant={isWide ? 'label' : 'pill'}
          color="text"
          numberOfLines={linesFor(upper, dayPt)}
          maxFontSizeMultiplier={1.2}
          style={styles.plain}
        >
          {upper}
        </Text>
        <Text
          variant="pill"
          numberOfLines={linesFor(lower, dayPt)}
          maxFontSizeMultiplier={1.2}
          style={styles.light}
        >
          {lower}
        </Text>
      </View>
    );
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
        aria-label={`${person.name}, ${format.date(date, 'long')}: ${contents || t('free')}`}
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
            shift(entry)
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
          <Text variant="strong" numberOfLines={linesFor(person.name, NAME_PT)} style={styles.plain}>
            {person.name}
          </Text>
          <Text
            variant="meta"
            color={person.available ? 'secondary' : 'danger'}
            numberOfLines={linesFor(about, NAME_PT)}
            style={styles.plain}
          >
            {about}
          </Text>
        </Stack>
        {person.scheduled_min > 0 && <Pill label={hours(person.scheduled_min)} />}
      </View>
      <View style={[styles.across, isWide && styles.fill]}>{dates.map(day)}</View>
    </View>
  );
});

const useTints = makeStyles(({ chartSeries }) =>
  styleForEach(Object.fromEntries(chartSeries.entries()), (colour) => ({ backgroundColor: colour + TINT })),
);

const useStyles = makeStyles(({ colors, inks }) => ({
  card: {
    ...unlayered,
    marginBottom: space.small,
    padding: 2,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  across: { ...unlayered, flexDirection: 'row' },
  fill: { flex: 1 },
  who: {
    ...unlayered,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
  },
  nameColumn: { width: NAME_COLUMN_PT },
  day: { ...unlayered, flex: 1, gap: 2, padding: 2, borderRadius: radius.well, outlineColor: colors.accent },
  pressed: { opacity: 0.6 },
  block: {
    ...unlayered,
    flexGrow: 1,
    minHeight: height.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.well,
  },
  free: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.hairline },
  onLeave: { minHeight: 28, backgroundColor: colors.field },
  clashing: { borderWidth: 1, borderColor: inks.danger },
  plain: unlayered,
  light: { ...unlayered, fontWeight: '500' },
  struck: { fontWeight: '500', textDecorationLine: 'line-through' },
}));
