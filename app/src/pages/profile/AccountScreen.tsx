import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import UserEdit from 'iconsax-react-nativejs/dist/esm/UserEdit';
import { Button } from '../../components/Button';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useRead } from '../../services/useRead';
import { useMe } from '../../session/useSession';
import { useDepartures } from './useDepartures';

export function AccountScreen() {
  const t = useTexts('profile');
  const common = useTexts('common');
  const { data: state } = useRead('getSignInState', {});
  const { signOutEverywhere, deleteAccount } = useDepartures();
  return (
    <Screen title={t('account')} subtitle={useMe().email}>
      <Menu>
        <MenuItem label={t('edit')} icon={UserEdit} onPress={() => go('ProfileEditor')} />
        <MenuItem
          label={common('password')}
          icon={Lock}
          value={state && t(state.has_password ? 'password.isSet' : 'password.notSet')}
          onPress={() => go('Password')}
        />
      </Menu>
      <SummaryCard
        icon={Mobile}
        title={t('devices')}
        meta={state && t('devices.count', { count: state.sessions })}
      >
        <Text color="secondary">{t('devices.hint')}</Text>
        <Button {...signOutEverywhere} variant="quiet" compact />
      </SummaryCard>
      <SummaryCard icon={Trash} tone="danger" title={t('leaving')}>
        <Text color="secondary">{t('deleteAccount.message')}</Text>
        <Button {...deleteAccount} variant="quiet" color="danger" compact />
      </SummaryCard>
    </Screen>
  );
}
