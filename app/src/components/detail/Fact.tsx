import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { height, space } from '../../theme/measures';
import type { Ink } from '../../theme/palette';
import { Divider } from '../Divider';
import { Icon, type Glyph } from '../Icon';
import { Row } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

type Props = {
  label: string;
  /** A fact with no value is left out. */
  value: ReactNode;
  icon?: Glyph;
  color?: Ink;
  /** Opens the record that the value names. */
  onPress?: () => void;
};

/** A label and its value, on one line of a card. */
export function Fact({ label, value, icon, color, onPress }: Props) {
  if (value == null || value === '' || value === false) return null;
  const isText = typeof value === 'string' || typeof value === 'number';
  const content = (
    <>
      {icon && <Icon icon={icon} size={18} />}
      <Text variant="small" color="secondary" style={onPress ? styles.labelOfLink : styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {isText ? (
          <Text variant="value" color={color ?? (onPress && 'accent')} align="right">
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.fact}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={[styles.fact, styles.link]}>
      {content}
      <Icon icon={ArrowRight2} color="accent" size={14} />
    </Tappable>
  );
}

/** The sum under a run of facts. */
export function Total({ label, value }: { label: string; value: string }) {
  return (
    <>
      <Divider />
      <Row justify="space-between">
        <Text variant="action">{label}</Text>
        <Text variant="action" evenDigits>
          {value}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fact: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: space.small },
  link: { minHeight: height.touch, marginVertical: -space.gap / 2 },
  label: { maxWidth: '50%' },
  labelOfLink: { maxWidth: '42%' },
  value: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
