import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useCan, useSession } from '../../session/useSession';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';

export function ProfileScreen() {
  const t = useTexts('profile');
  const common = useTexts('common');
  const { me, signOut } = useSession();
  return (
    <Screen title={t('title')} subtitle={me.email}>
      {useCan('sites.manage') && (
        <Menu>
          <MenuItem label={common('sites')} icon={Buildings} onPress={() => go('Sites')} />
        </Menu>
      )}
      <Menu>
        <MenuItem label={t('signOut')} icon={Logout} tone="danger" onPress={() => void signOut()} />
      </Menu>
    </Screen>
  );
}
