import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { unlayered } from '../../theme/browserOnly';
import { height, radius, space } from '../../theme/measures';
import type { Tone } from '../../theme/palette';
import { makeStyles } from '../../theme/useTheme';
import type { Meta } from '../../utils/joinMeta';
import { Avatar } from '../Avatar';
import { Icon, type Glyph } from '../Icon';
import { MetaLine } from '../MetaLine';
import { Pill, type PillProps } from '../Pill';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Well } from '../Well';
import { drawnOnChange } from './drawnOnChange';

export interface RowContent {
  title: string;
  meta?: Meta;
  icon?: Glyph;
  tone?: Tone;
  /** A person's name, whose initials stand in place of an icon. */
  avatar?: string;
  pill?: PillProps | false | null;
  /** A control of its own at the right, in place of the chevron. */
  trailing?: ReactNode;
}

type Props = RowContent & { onPress?: () => void };

const SHORT_TITLE_CHARS = 16;

export const ListRow = drawnOnChange(function ListRow({ onPress, trailing, ...content }: Props) {
  const styles = useStyles();
  const body = (
    <>
      <RowSign {...content} size={40} />
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text
            variant="row"
            numberOfLines={3}
            style={content.title.length > SHORT_TITLE_CHARS && styles.longTitle}
          >
            {content.title}
          </Text>
          {content.pill && <Pill {...content.pill} />}
        </View>
        <MetaLine meta={content.meta} linesEach={3} />
      </View>
    </>
  );

  if (onPress && !trailing) {
    return (
      <Tappable onPress={onPress} style={[styles.card, styles.body]}>
        {body}
        <Icon icon={ArrowRight2} size={16} />
      </Tappable>
    );
  }
  const Body = onPress ? Tappable : View;
  return (
    <View style={styles.card}>
      <Body {...(onPress && { onPress })} style={[styles.body, styles.fill]}>
        {body}
      </Body>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
});

/** The avatar or well that opens a row. */
export function RowSign({ avatar, icon, tone, size }: RowContent & { size: number }) {
  if (avatar !== undefined) return <Avatar name={avatar} size={size} />;
  return icon ? <Well icon={icon} tone={tone} size={size} /> : null;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  body: {
    minHeight: height.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: 14,
    borderRadius: radius.card,
  },
  fill: { flex: 1 },
  words: { ...unlayered, flex: 1, gap: 2 },
  titleLine: {
    ...unlayered,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: space.small,
    rowGap: 2,
  },
  // The pill stays at the right, until that would leave the title less than this.
  longTitle: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  trailing: { maxWidth: '45%', paddingRight: 10 },
}));
