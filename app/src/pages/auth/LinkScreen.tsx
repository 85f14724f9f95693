import Login from 'iconsax-react-nativejs/dist/esm/Login';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/useTexts';
import { useAction } from '../../services/useWrite';
import { useEnter } from '../../session/useEnter';
import { usePublicApi } from '../../session/useSession';

/** Mail scanners open links, so nothing is used up until a person confirms. */
export function LinkScreen() {
  const t = useTexts('auth');
  const api = usePublicApi();
  const enter = useEnter();
  const confirm = useAction(async () => {
    const token = (await Linking.getInitialURL())?.split('#token=')[1];
    await enter(await api.call('verifySignIn', { token }));
  });
  return (
    <Screen title={t('link.title')} subtitle={t('link.prompt')} width="narrow">
      <Button label={t('link.confirm')} icon={Login} busy={confirm.busy} onPress={confirm.run} />
    </Screen>
  );
}
