import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../Chip';
import type { Option, OptionValue } from '../sheet/options';
import { Row } from '../Stack';
import { Field } from './Field';
import { useChoiceField, type ChoiceFieldProps } from './useChoiceField';

type Props<Values extends FieldValues> = ChoiceFieldProps<Values> & {
  options: readonly Option<OptionValue>[];
};

/** A few short options, all in sight. */
export function ChipsField<Values extends FieldValues>(props: Props<Values>) {
  const { label, hint, optional, disabled, multiple, options } = props;
  const { chosen, pick, clear, focusRef, error } = useChoiceField(props);
  return (
    <Field label={label} hint={hint} optional={optional} error={error}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
        <Row gap="small" wrap>
          {options.map((option, index) => {
            const selected = chosen.includes(option.value);
            return (
              <Chip
                key={option.value}
                ref={index === 0 ? focusRef : undefined}
                role={multiple ? 'checkbox' : 'radio'}
                label={option.label}
                icon={option.icon}
                selected={selected}
                disabled={disabled}
                inCard
                onPress={() => (selected && optional && !multiple ? clear() : pick(option.value))}
              />
            );
          })}
        </Row>
      </View>
    </Field>
  );
}
