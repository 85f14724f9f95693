import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import Keyboard from 'iconsax-react-nativejs/dist/esm/Keyboard';
import { useState } from 'react';
import { InputBox } from '../../components/InputBox';
import { RoundButton } from '../../components/RoundButton';
import { useTexts } from '../../i18n/useTexts';
import type { LookUp } from './useLookUp';

/** For a label that is torn or out of reach. A desk's barcode reader types here too. */
export function CodeBox({ lookUp, onPage }: { lookUp: LookUp; onPage?: boolean }) {
  const t = useTexts('tags');
  const [typed, setTyped] = useState('');
  const value = typed.trim();
  const find = () => value !== '' && lookUp.ask({ method: 'code', value });
  return (
    <InputBox
      icon={Keyboard}
      aria-label={t('typeCode')}
      placeholder={t('typeCode')}
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={find}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onPage={onPage}
      trailing={
        <RoundButton icon={ArrowRight} label={t('find')} variant="bare" disabled={!value} onPress={find} />
      }
    />
  );
}
