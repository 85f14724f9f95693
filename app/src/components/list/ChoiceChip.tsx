import { useTexts } from '../../i18n/useTexts';
import { Chip } from '../Chip';
import type { Glyph } from '../Icon';
import type { OptionSource } from '../sheet/options';
import { useOptionSheet } from '../sheet/useOptionSheet';

type Props<Value extends string> = {
  /** What is being chosen: "Priority". */
  label: string;
  options: OptionSource<Value>;
  value: NoInfer<Value> | undefined;
  icon?: Glyph;
} & (
  | { required: true; anyLabel?: undefined; onChange: (value: NoInfer<Value>) => void }
  | {
      required?: undefined;
      /** Names the lack of a choice, on the chip too: "All sites". */
      anyLabel?: string;
      onChange: (value: NoInfer<Value> | undefined) => void;
    }
);

/** A filter chip that opens a sheet of choices. */
export function ChoiceChip<Value extends string>(props: Props<Value>) {
  const { label, options, value, icon, anyLabel } = props;
  const t = useTexts('common');
  const { open, sheet, summary } = useOptionSheet({
    title: label,
    options,
    chosen: value === undefined ? [] : [value],
    onPick: props.onChange,
    none: props.required
      ? undefined
      : { label: anyLabel ?? t('all'), onPick: () => props.onChange(undefined) },
  });
  const choice = summary || (value === undefined ? anyLabel : undefined);
  return (
    <>
      <Chip
        label={choice ?? label}
        aria-label={choice ? `${label}: ${choice}` : label}
        icon={icon}
        selected={value !== undefined && !props.required}
        opensSheet
        onPress={open}
      />
      {sheet}
    </>
  );
}
