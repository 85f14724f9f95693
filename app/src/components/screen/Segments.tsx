import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useTexts } from '../../i18n/useTexts';
import { height, radius, space } from '../../theme/measures';
import { useIsWide } from '../../theme/useIsWide';
import { makeStyles } from '../../theme/useTheme';
import { Badge, nameWithBadge } from '../Badge';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

type Props<Key extends string> = {
  items: readonly { key: Key; label: string; badge?: number }[];
  selected: Key | undefined;
  onSelect: (key: Key) => void;
  /** Read aloud, not shown. */
  label?: string;
};

const NEIGHBOUR_PEEK_PT = 110;

/** Switches between sibling screens or views. Scrolls sideways where they don't fit. */
export function Segments<Key extends string>({ items, selected, onSelect, label }: Props<Key>) {
  const styles = useStyles();
  const t = useTexts('common');
  const isWide = useIsWide();
  const scroller = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const x = Math.max(0, (offsets[selected ?? ''] ?? 0) - NEIGHBOUR_PEEK_PT);
  useEffect(() => {
    scroller.current?.scrollTo({ x, animated: false });
  }, [x]);

  return (
    <View style={[styles.track, isWide && styles.hug]}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.grow}
      >
        <View role="tablist" aria-label={label ?? t('sections')} style={styles.list}>
          {items.map(({ key, label: name, badge }) => (
            <Tappable
              key={key}
              role="tab"
              aria-label={nameWithBadge(name, badge)}
              aria-selected={key === selected}
              onPress={() => onSelect(key)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsets((known) => ({ ...known, [key]: layout.x }))
              }
              style={styles.target}
            >
              <View style={[styles.segment, key === selected && styles.selected]}>
                <Text variant="label" color={key === selected ? 'onMain' : 'secondary'} numberOfLines={1}>
                  {name}
                </Text>
                <Badge count={badge} />
              </View>
            </Tappable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { maxWidth: '100%', borderRadius: radius.round, backgroundColor: colors.card, overflow: 'hidden' },
  hug: { alignSelf: 'flex-start' },
  grow: { flexGrow: 1 },
  list: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.tight },
  target: {
    flexGrow: 1,
    minHeight: height.touch,
    paddingVertical: space.tight,
    borderRadius: radius.round,
    outlineOffset: -2,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.gap,
    borderRadius: radius.round,
  },
  selected: { backgroundColor: colors.main },
}));
