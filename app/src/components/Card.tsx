import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '../theme/measures';
import { makeStyles } from '../theme/useTheme';
import type { Action } from './Button';
import { Tappable } from './Tappable';
import { TitleRow } from './TitleRow';

type Props = {
  title?: string;
  /** A link beside the title. */
  action?: Action | false;
  /** Makes the whole card one button, so it may hold no other control. */
  onPress?: () => void;
  /** That button's name, where it isn't the card's text. */
  'aria-label'?: string;
  /** The rounder corners of a home screen. */
  tile?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Card({ title, action, onPress, tile, style, children, ...name }: Props) {
  const styles = useStyles();
  const cardStyle = [styles.card, tile && styles.tile, style];
  const content = (
    <>
      {title ? <TitleRow title={title} variant="strong" action={action} /> : null}
      {children}
    </>
  );
  return onPress ? (
    <Tappable {...name} onPress={onPress} style={cardStyle}>
      {content}
    </Tappable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: space.gap, padding: space.inset, borderRadius: radius.card, backgroundColor: colors.card },
  tile: { flexGrow: 1, borderRadius: radius.tile },
}));
