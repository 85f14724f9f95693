import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useTexts } from '../../i18n/useTexts';
import type { Option, OptionValue } from './options';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';

type Choice<Value extends OptionValue> = Omit<OptionSheetProps<Value>, 'onPick' | 'onClose'> & {
  onPick: (value: Value) => void;
};

const MAX_NAMED_CHOICES = 3;

/** A sheet of options for a control to open, and the words for what is chosen. */
export function useOptionSheet<Value extends OptionValue>({ onPick, ...choice }: Choice<Value>) {
  const t = useTexts('common');
  const [isOpen, setOpen] = useState(false);
  // A later search can drop a picked option from the loaded pages.
  const [picked, setPicked] = useState<Option<Value>[]>([]);

  const { options, chosen, multiple } = choice;
  const named = 'query' in options ? [...options.loaded, ...picked, ...(options.known ?? [])] : options;
  const labels = chosen
    .slice(0, MAX_NAMED_CHOICES)
    .flatMap((value) => named.find((option) => option.value === value)?.label ?? []);

  return {
    summary:
      multiple && labels.length < chosen.length ? t('chosen', { count: chosen.length }) : labels.join(', '),
    open: () => {
      Keyboard.dismiss();
      setOpen(true);
    },
    sheet: isOpen && (
      <OptionSheet
        {...choice}
        onPick={(option) => {
          setPicked([...picked, option]);
          onPick(option.value);
        }}
        onClose={() => setOpen(false)}
      />
    ),
  };
}
