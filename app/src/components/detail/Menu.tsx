import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { height, radius, space } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import { Badge, nameWithBadge } from '../Badge';
import { Icon, type Glyph } from '../Icon';
import { Section } from '../Section';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

type GroupProps = { title?: string; children: ReactNode };

type RowProps = {
  label: string;
  icon: Glyph;
  onPress: () => void;
  /** The present setting. */
  value?: string;
  badge?: number;
  /** Marks a row that acts at once, rather than leading on. */
  tone?: 'accent' | 'danger';
  disabled?: boolean;
};

/** A card of `MenuItem`s. */
export function Menu({ title, children }: GroupProps) {
  const styles = useStyles();
  const card = (
    <View style={styles.card}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

export function MenuItem({ label, icon, value, badge, tone, ...control }: RowProps) {
  const styles = useStyles();
  return (
    <Tappable
      {...control}
      aria-label={badge ? nameWithBadge(label, badge) : undefined}
      feedback="tint"
      style={styles.row}
    >
      <Icon icon={icon} color={tone ?? 'secondary'} size={22} />
      <View style={styles.ruled}>
        <View style={styles.words}>
          <Text variant="row" color={tone}>
            {label}
          </Text>
          {value ? (
            <Text variant="small" color="secondary" numberOfLines={1}>
              {value}
            </Text>
          ) : null}
        </View>
        <Badge count={badge} />
        {!tone && <Icon icon={ArrowRight2} size={16} />}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card, overflow: 'hidden' },
  // Every row draws the line above it, and the first row's is pushed out of the card.
  rows: { marginTop: -1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingLeft: space.inset,
    outlineOffset: -4,
  },
  ruled: {
    flex: 1,
    minHeight: height.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingVertical: space.small,
    paddingRight: space.inset,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  // A value that doesn't fit beside its label goes under it.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.small,
  },
}));
