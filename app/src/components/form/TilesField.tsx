import type { FieldValues } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { radius, space } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import { useLargeText } from '../../theme/useLargeText';
import { Icon, type Glyph } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Field } from './Field';
import { useChoiceField } from './useChoiceField';
import type { FieldProps } from './useField';

type Props<Values extends FieldValues> = Pick<FieldProps<Values>, 'form' | 'name' | 'label' | 'hint'> & {
  options: readonly { value: string; label: string; icon: Glyph }[];
};

const FULL_LABELS_FROM_PT = 375;

/** The choice that opens a form, as large pictures three across. */
export function TilesField<Values extends FieldValues>(props: Props<Values>) {
  const { label, hint, options } = props;
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < FULL_LABELS_FROM_PT;
  const isLargeText = useLargeText();
  const { chosen, pick, focusRef, error } = useChoiceField(props);
  return (
    <Field label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option, index) => {
          const selected = chosen.includes(option.value);
          return (
            <View key={option.value} style={[styles.cell, isLargeText && styles.wideCell]}>
              <Tappable
                ref={index === 0 ? focusRef : undefined}
                role="radio"
                aria-checked={selected}
                onPress={() => pick(option.value)}
                style={[styles.tile, selected && styles.selected]}
              >
                <Icon icon={option.icon} color="accent" size={26} filled={selected} />
                <Text
                  variant={isNarrow ? 'pill' : 'label'}
                  color={selected ? 'accent' : 'text'}
                  align="center"
                  style={styles.label}
                >
                  {option.label}
                </Text>
              </Tappable>
            </View>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, washes }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.tight },
  cell: { width: '33.33%', padding: space.tight },
  wideCell: { width: '50%', flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 80,
    alignItems: 'center',
    gap: 6,
    paddingTop: 14,
    paddingBottom: 10,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.accent, backgroundColor: washes.accent },
  label: { alignSelf: 'stretch' },
}));
