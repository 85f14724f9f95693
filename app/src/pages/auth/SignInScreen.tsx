import { authEndpoints } from '@keyround/core/auth/contract';
import Login from 'iconsax-react-nativejs/dist/esm/Login';
import { Button } from '../../components/Button';
import { FormCard } from '../../components/form/FormCard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { useDevice } from '../../domain/device';
import { toast } from '../../feedback/toast';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useAction } from '../../services/useWrite';
import { useEnter } from '../../session/useEnter';
import { usePublicApi } from '../../session/useSession';

export function SignInScreen() {
  const t = useTexts('auth');
  const common = useTexts('common');
  const greeting = useFormat().greeting(useDevice().region().timeZone);
  const api = usePublicApi();
  const enter = useEnter();
  const form = useSubmitForm({
    schema: authEndpoints.signIn.input,
    defaults: {},
    onSubmit: async (credentials) => enter(await api.call('signIn', credentials)),
  });
  const mailLink = useAction(async () => {
    const email = form.getValues('email') ?? '';
    if (!(await form.trigger('email'))) return;
    await api.call('sendMagicLink', { email });
    toast.success(t('linkSent', { email }));
  });

  return (
    <Screen width="narrow">
      <Wordmark />
      <Text variant="title" heading={1}>
        {greeting}
      </Text>
      <Text color="secondary">{t('prompt')}</Text>
      <FormCard>
        <TextField form={form} name="email" kind="email" label={common('email')} />
        <TextField form={form} name="password" kind="password" label={common('password')} />
        <SubmitButton form={form} label={t('signIn')} icon={Login} />
        <Button variant="link" label={t('mailLink')} busy={mailLink.busy} onPress={mailLink.run} />
      </FormCard>
    </Screen>
  );
}
