import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { MAX_LINE_CHARS } from '@keyround/core/api/inputs';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTexts } from '../../i18n/useTexts';
import { InputBox } from '../InputBox';
import { RoundButton } from '../RoundButton';

type Props = {
  /** Its name too: "Search title or asset". */
  placeholder: string;
  value: string | undefined;
  /** Called with the trimmed text, once typing pauses. */
  onChange: (text: string) => void;
  inCard?: boolean;
  autoFocus?: boolean;
};

const PAUSE_MS = 220;

export function SearchBox({ placeholder, value = '', onChange, inCard, autoFocus }: Props) {
  const t = useTexts('common');
  const [typed, setTyped] = useState(value);
  const [reported, setReported] = useState(value);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    setReported(value);
    // Only a change from outside, such as "Clear filters", replaces what is being typed.
    if (value !== reported) setTyped(value);
  }

  function report(text: string) {
    if (text.trim() === reported) return;
    setReported(text.trim());
    onChange(text.trim());
  }
  const reportAfterPause = useEffectEvent(report);
  useEffect(() => {
    const timer = setTimeout(() => reportAfterPause(typed), typed ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon={SearchNormal1}
      onPage={!inCard}
      autoFocus={autoFocus}
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={() => report(typed)}
      maxLength={MAX_LINE_CHARS}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        typed && (
          <RoundButton icon={CloseCircle} label={t('clear')} variant="bare" onPress={() => setTyped('')} />
        )
      }
    />
  );
}
