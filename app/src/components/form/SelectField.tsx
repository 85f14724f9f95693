import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import { useId } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTexts } from '../../i18n/useTexts';
import { Icon, type Glyph } from '../Icon';
import { useBoxStyles } from '../InputBox';
import type { OptionSource, OptionValue } from '../sheet/options';
import { useOptionSheet } from '../sheet/useOptionSheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Field } from './Field';
import { useChoiceField, type ChoiceFieldProps } from './useChoiceField';

type Props<Values extends FieldValues> = ChoiceFieldProps<Values> & {
  /** A fixed list, or `pagedOptions(…)`. */
  options: OptionSource<OptionValue>;
  /** Shown while nothing is chosen: "Unassigned". */
  placeholder?: string;
  icon?: Glyph;
};

/** Opens a sheet of options, with a search box where there are many. */
export function SelectField<Values extends FieldValues>(props: Props<Values>) {
  const { label, hint, optional, disabled, multiple, options, placeholder, icon } = props;
  const t = useTexts('common');
  const styles = useBoxStyles();
  const noteId = useId();
  const { chosen, pick, clear, focusRef, error } = useChoiceField(props);
  const { open, sheet, summary } = useOptionSheet({
    title: label,
    options,
    chosen,
    multiple,
    onPick: pick,
    none: optional && !multiple ? { label: placeholder ?? t('none'), onPick: clear } : undefined,
  });
  const caption = summary || (placeholder ?? t('choose'));

  return (
    <Field label={label} hint={hint} optional={optional} error={error} noteId={noteId}>
      <Tappable
        ref={focusRef}
        aria-label={`${label}: ${caption}`}
        aria-haspopup="dialog"
        aria-describedby={(error ?? hint) ? noteId : undefined}
        disabled={disabled}
        onPress={open}
        style={[styles.box, error !== undefined && styles.invalid]}
      >
        {icon && <Icon icon={icon} />}
        <Text variant="input" color={summary ? 'text' : 'secondary'} numberOfLines={2} fill>
          {caption}
        </Text>
        <Icon icon={ArrowDown2} size={16} />
      </Tappable>
      {sheet}
    </Field>
  );
}
