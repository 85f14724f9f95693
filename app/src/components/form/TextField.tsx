import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTexts } from '../../i18n/useTexts';
import type { InputBoxProps } from '../InputBox';
import { RoundButton } from '../RoundButton';
import { TypedField, type TypedFieldProps } from './TypedField';
import { useField } from './useField';

type Props<Values extends FieldValues> = TypedFieldProps<Values> & { kind?: keyof typeof kinds };

const asTyped = { autoCapitalize: 'none', autoCorrect: false } as const;

const kinds = {
  text: { autoComplete: 'off' },
  multiline: { multiline: true },
  code: { ...asTyped, autoComplete: 'off' },
  email: { ...asTyped, icon: Sms, inputMode: 'email', autoComplete: 'email' },
  phone: { icon: Call, inputMode: 'tel', autoComplete: 'tel' },
  password: { ...asTyped, icon: Lock, autoComplete: 'current-password' },
  newPassword: { ...asTyped, icon: Lock, autoComplete: 'new-password' },
} satisfies Record<string, InputBoxProps>;

export function TextField<Values extends FieldValues>({ kind = 'text', form, name, ...rest }: Props<Values>) {
  const t = useTexts('common');
  const field = useField(form, name);
  const [revealed, setRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  return (
    <TypedField
      {...kinds[kind]}
      {...rest}
      form={form}
      field={field}
      value={typeof field.value === 'string' ? field.value : ''}
      onChangeText={field.onChange}
      secureTextEntry={isSecret && !revealed}
      trailing={
        isSecret && (
          <RoundButton
            icon={revealed ? EyeSlash : Eye}
            label={t(revealed ? 'hide' : 'show')}
            variant="bare"
            onPress={() => setRevealed(!revealed)}
          />
        )
      }
    />
  );
}
