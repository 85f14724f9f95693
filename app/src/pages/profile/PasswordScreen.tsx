import { authEndpoints, MIN_PASSWORD_CHARS } from '@keyround/core/auth/contract';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { Screen } from '../../components/screen/Screen';
import { NotLoaded } from '../../components/states/QueryState';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { chose } from '../../redux/deviceState';
import { goBack } from '../../routes/navigate';
import { useFreshRead } from '../../services/useRead';
import { useAction, useWrite } from '../../services/useWrite';
import { useMe } from '../../session/useSession';

export function PasswordScreen() {
  const t = useTexts('profile');
  const common = useTexts('common');
  const { email } = useMe();
  const { clock } = useDevice();
  const write = useWrite();
  const dispatch = useDispatch();
  const state = useFreshRead('getSignInState', {});
  const form = useSubmitForm({
    schema: authEndpoints.setPassword.input,
    defaults: {},
    async onSubmit(values) {
      // The minutes in which no current password is needed may have run out while the form was open.
      await write('setPassword', values).catch(async (error: unknown) => {
        await state.refetch();
        throw error;
      });
      toast.success(t('password.saved'));
      goBack();
    },
  });
  const reset = useAction(async () => {
    await write('sendMagicLink', { email });
    dispatch(chose({ wanted: { path: '/profile/password', at: clock.now() } }));
    toast.info(t('password.linkSent', { email }));
  });

  if (!state.data) {
    return (
      <Screen title={common('password')}>
        <NotLoaded query={state} />
      </Screen>
    );
  }
  const { has_password, needs_current_password } = state.data;
  return (
    <FormScreen
      form={form}
      title={t(has_password ? 'password.change' : 'password.choose')}
      subtitle={email}
      submitLabel={t('password.save')}
    >
      <FormCard>
        {needs_current_password && (
          <TextField form={form} name="current_password" kind="password" label={t('password.current')} />
        )}
        <TextField
          form={form}
          name="password"
          kind="newPassword"
          label={t('password.new')}
          hint={t('password.hint', { count: MIN_PASSWORD_CHARS })}
        />
        {needs_current_password && (
          <Button variant="link" label={t('password.forgot')} busy={reset.busy} onPress={reset.run} />
        )}
      </FormCard>
      <Text variant="meta" align="center">
        {t(has_password ? 'password.signsOut' : 'password.optional')}
      </Text>
    </FormScreen>
  );
}
