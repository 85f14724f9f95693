import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, nameWithBadge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { resetScrollDirection, useIsScrollingDown } from '../../hooks/useScrollDirection';
import { useSpring } from '../../hooks/useSpring';
import { useTexts } from '../../i18n/useTexts';
import { browserOnly } from '../../theme/browserOnly';
import { contentWidth, height, radius, space } from '../../theme/measures';
import { makeStyles, useTheme } from '../../theme/useTheme';
import type { BarProps } from './destination';
import { useSlide } from './useSlide';

const RIM_PT = 6;
const SHRUNK_SCALE = 0.93;
const TIGHT_TAB_PT = 64;

/** Floats over the foot of its parent. */
export function TabBar<Key extends string>({ items, profile, selected, onSelect }: BarProps<Key>) {
  const styles = useStyles();
  const t = useTexts('common');
  const insets = useSafeAreaInsets();
  const { reducedMotion } = useTheme();
  const [pill, setPill] = useState({ x: 0, width: 0 });
  const tabWidth = (pill.width - 2 * RIM_PT) / items.length;
  const track = { left: space.inset + pill.x + RIM_PT, tabWidth, count: items.length };
  const slide = useSlide(track, (index) => items[index] && onSelect(items[index].key));
  const litIndex = slide.under ?? items.findIndex(({ key }) => key === selected);
  const position = useSpring(litIndex < 0 ? items.length - 1 : litIndex);
  const scale = useSpring(useIsScrollingDown() && !reducedMotion ? SHRUNK_SCALE : 1);
  const onProfile = selected === profile.key;
  useEffect(() => resetScrollDirection(), [selected]);

  return (
    <Animated.View
      role="navigation"
      aria-label={t('mainNavigation')}
      style={[styles.bar, { bottom: Math.max(insets.bottom, space.inset), transform: [{ scale }] }]}
    >
      <View
        role="tablist"
        style={[styles.surface, styles.pill]}
        onLayout={({ nativeEvent }) => setPill(nativeEvent.layout)}
        {...slide.handlers}
      >
        {litIndex >= 0 && pill.width > 0 && (
          <Animated.View
            style={[
              styles.highlight,
              { width: tabWidth, transform: [{ translateX: Animated.multiply(position, tabWidth) }] },
            ]}
          />
        )}
        {items.map(({ key, label, icon, badge }) => {
          const ink = key === selected ? 'onMain' : 'onMainMuted';
          return (
            <Tappable
              key={key}
              role="tab"
              aria-label={nameWithBadge(label, badge)}
              aria-selected={key === selected}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              <Icon icon={icon} color={ink} size={22} filled={key === selected} />
              <Text
                variant="pill"
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={tabWidth < TIGHT_TAB_PT && styles.tightLabel}
              >
                {label}
              </Text>
              <Badge count={badge} style={styles.badge} />
            </Tappable>
          );
        })}
      </View>
      <Tappable
        aria-label={nameWithBadge(profile.label, profile.badge)}
        aria-current={onProfile ? 'page' : undefined}
        onPress={() => onSelect(profile.key)}
        style={[styles.surface, styles.profile]}
      >
        <View style={[styles.tab, onProfile && styles.lit]}>
          <Icon icon={profile.icon} color="onMain" size={24} filled={onProfile} />
          <Badge count={profile.badge} style={styles.badge} />
        </View>
      </Tappable>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: space.inset,
    right: space.inset,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.small,
    pointerEvents: 'box-none',
  },
  surface: {
    height: height.tabBar,
    padding: RIM_PT,
    borderRadius: radius.round,
    backgroundColor: colors.main,
    boxShadow: `0 10px 20px ${colors.shadow}`,
  },
  pill: {
    flex: 1,
    maxWidth: contentWidth.narrow,
    flexDirection: 'row',
    ...browserOnly({ userSelect: 'none', touchAction: 'none' }),
  },
  profile: { width: height.tabBar },
  highlight: {
    position: 'absolute',
    top: RIM_PT,
    bottom: RIM_PT,
    left: RIM_PT,
    borderRadius: radius.round,
    backgroundColor: colors.onMainWash,
  },
  lit: { backgroundColor: colors.onMainWash },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.round },
  // A long word may reach into its neighbours' spare room.
  tightLabel: {
    maxWidth: TIGHT_TAB_PT,
    width: TIGHT_TAB_PT,
    textAlign: 'center',
    fontSize: 10,
    fontWeight: '600',
    letterSpacing: -0.3,
  },
  badge: { position: 'absolute', top: 0, left: '54%' },
}));
