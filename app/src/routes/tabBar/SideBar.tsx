import { Fragment, memo } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, nameWithBadge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Mark } from '../../components/Mark';
import { Backdrop } from '../../components/screen/Backdrop';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { height, radius, space } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import type { BarProps, Destination } from './destination';

type Props<Key extends string> = Omit<BarProps<Key>, 'items'> & { groups: Destination<Key>[][] };
type EntryProps = {
  item: Destination;
  role: 'tab' | 'button';
  current: boolean;
  onSelect(key: string): void;
};

/** In a short browser window the entries tighten before they scroll, since a mouse needs less room than a thumb. */
const SHORTEST_ENTRY_PT = Platform.OS === 'web' ? 30 : height.touch;

/** Stands at the left of the screens, in a row with them. */
export function SideBar<Key extends string>({ groups, profile, selected, onSelect }: Props<Key>) {
  const styles = useStyles();
  const t = useTexts('common');
  const insets = useSafeAreaInsets();
  const entryOf = (item: Destination<Key>, role: EntryProps['role']) => (
    <Entry key={item.key} item={item} role={role} current={item.key === selected} onSelect={onSelect} />
  );

  return (
    <View
      role="navigation"
      aria-label={t('mainNavigation')}
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      <Backdrop edge="left" />
      <View style={styles.panel}>
        <View style={styles.brand}>
          <Mark size={36} />
          <Text variant="compactTitle" color="onMain">
            {t('appName')}
          </Text>
        </View>
        <ScrollView contentContainerStyle={styles.grow}>
          <View role="tablist" aria-orientation="vertical" style={[styles.entries, styles.grow]}>
            {groups.map((items, index) => (
              <Fragment key={index}>
                {index > 0 && <View style={styles.divider} />}
                {items.map((item) => entryOf(item, 'tab'))}
              </Fragment>
            ))}
          </View>
        </ScrollView>
        <View style={[styles.entries, styles.foot]}>{entryOf(profile, 'button')}</View>
      </View>
    </View>
  );
}

const Entry = memo(function Entry({
  item: { key, label, icon, badge },
  role,
  current,
  onSelect,
}: EntryProps) {
  const styles = useStyles();
  const ink = current ? 'onMain' : 'onMainMuted';
  return (
    <Tappable
      role={role}
      aria-label={nameWithBadge(label, badge)}
      {...(role === 'tab' ? { 'aria-selected': current } : { 'aria-current': current })}
      onPress={() => onSelect(key)}
      style={[styles.entry, current && styles.current]}
    >
      <Icon icon={icon} color={ink} filled={current} />
      <Text variant="value" color={ink} numberOfLines={1} fill style={styles.label}>
        {label}
      </Text>
      <Badge count={badge} />
    </Tappable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    flex: 1,
    width: 232,
    margin: space.inset,
    marginRight: 0,
    borderRadius: radius.sheet,
    backgroundColor: colors.main,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: 18,
    paddingBottom: space.small,
  },
  entries: { paddingHorizontal: space.gap, paddingVertical: space.small },
  grow: { flexGrow: 1 },
  divider: {
    height: 1,
    marginVertical: space.tight,
    marginHorizontal: 14,
    backgroundColor: colors.onMainWash,
  },
  foot: { borderTopWidth: 1, borderTopColor: colors.onMainWash },
  entry: {
    flexGrow: 1,
    minHeight: SHORTEST_ENTRY_PT,
    maxHeight: height.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: 14,
    borderRadius: radius.round,
  },
  current: { backgroundColor: colors.onMainWash },
  label: { fontWeight: '600' },
}));
