import { authEndpoints, LINK_MINUTES } from '@keyround/core/auth/contract';
import Key from 'iconsax-react-nativejs/dist/esm/Key';
import Login from 'iconsax-react-nativejs/dist/esm/Login';
import { Button } from '../../components/Button';
import { FormCard } from '../../components/form/FormCard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { Stack } from '../../components/Stack';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { useAction } from '../../services/useWrite';
import { useEnter } from '../../session/useEnter';
import { usePublicApi } from '../../session/useSession';
import { Cover } from './Cover';

type Props = { email: string; onBack: () => void };

export function CodeStep({ email, onBack }: Props) {
  const t = useTexts('auth');
  const api = usePublicApi();
  const enter = useEnter();
  const form = useSubmitForm({
    schema: authEndpoints.verifySignIn.input,
    defaults: { email },
    onSubmit: async (proof) => enter(await api.call('verifySignIn', proof)),
  });
  const again = useAction(async () => {
    await api.call('sendMagicLink', { email });
    toast.success(t('code.sentAgain'));
  });

  return (
    <Cover title={t('code.title')} prompt={t('code.prompt', { email, minutes: LINK_MINUTES })}>
      <FormCard>
        <TextField
          form={form}
          name="code"
          kind="code"
          label={t('code')}
          icon={Key}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <Stack gap="small">
          <SubmitButton form={form} label={t('signIn')} icon={Login} />
          <Button variant="link" label={t('code.again')} busy={again.busy} onPress={again.run} />
        </Stack>
      </FormCard>
      <Button variant="link" color="secondary" label={t('code.back')} onPress={onBack} />
    </Cover>
  );
}
