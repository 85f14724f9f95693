import { authEndpoints } from '@keyround/core/auth/contract';
import { useQuery } from '@tanstack/react-query';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Login from 'iconsax-react-nativejs/dist/esm/Login';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { FormCard } from '../../components/form/FormCard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import { languageOptions } from '../../i18n/languageOptions';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { chose, choseLanguage } from '../../redux/deviceState';
import { useAction } from '../../services/useWrite';
import { useEnter } from '../../session/useEnter';
import { usePublicApi } from '../../session/useSession';
import { Cover } from './Cover';
import { EndedNotice } from './EndedNotice';

type Props = { email: string; onMailed: (email: string) => void };

export function PasswordStep({ email, onMailed }: Props) {
  const t = useTexts('auth');
  const common = useTexts('common');
  const device = useDevice();
  const greeting = useFormat().greeting(device.region().timeZone);
  const language = useLanguage();
  const api = usePublicApi();
  const enter = useEnter();
  const dispatch = useDispatch();
  const server = useQuery({
    queryKey: ['describeServer', api.serverUrl],
    queryFn: () => api.call('describeServer', {}),
  });
  const form = useSubmitForm({
    schema: authEndpoints.signIn.input,
    defaults: { email },
    onSubmit: async (credentials) => enter(await api.call('signIn', credentials)),
  });

  async function mailLink(thenOpen?: string) {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const typed = (form.getValues('email') ?? '').trim();
    await api.call('sendMagicLink', { email: typed });
    if (thenOpen) dispatch(chose({ wanted: { path: thenOpen, at: device.clock.now() } }));
    onMailed(typed);
  }
  const link = useAction(() => mailLink());
  const reset = useAction(() => mailLink('/profile/password'));

  return (
    <Cover title={greeting} prompt={t('prompt')}>
      <EndedNotice />
      <FormCard>
        <TextField form={form} name="email" kind="email" label={common('email')} />
        <TextField form={form} name="password" kind="password" label={common('password')} />
        <Stack gap="small">
          <SubmitButton form={form} label={t('signIn')} icon={Login} />
          <Button variant="link" label={t('mailLink')} busy={link.busy} onPress={link.run} />
        </Stack>
      </FormCard>
      <Row justify="space-around" gap="none" wrap>
        <Button variant="link" color="secondary" label={t('forgot')} busy={reset.busy} onPress={reset.run} />
        {languageOptions
          .filter(({ value }) => value !== language)
          .map(({ value, label }) => (
            <Button
              key={value}
              variant="link"
              color="secondary"
              icon={Global}
              label={label}
              onPress={() => dispatch(choseLanguage(value))}
            />
          ))}
      </Row>
      <Text variant="meta" align="center">
        {t(`newHere.${server.data?.sign_up ?? 'open'}`)}
      </Text>
      {device.serverUrl === null && (
        <Button
          variant="link"
          label={t('server.change')}
          onPress={() => dispatch(chose({ serverUrl: null }))}
        />
      )}
    </Cover>
  );
}
