import { isManager, isStaff } from '@keyround/core/access/roles';
import ArrowSwapVertical from 'iconsax-react-nativejs/dist/esm/ArrowSwapVertical';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Briefcase from 'iconsax-react-nativejs/dist/esm/Briefcase';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/useTexts';
import { useOutboxItems } from '../../outbox/useOutbox';
import { go } from '../../routes/navigate';
import { useCan, useMember } from '../../session/useSession';
import { AppearanceItem, LanguageItem, NotificationsItem } from './DeviceSettings';
import { ProfileHead } from './ProfileHead';
import { useDepartures } from './useDepartures';

export function ProfileScreen() {
  const t = useTexts('profile');
  const common = useTexts('common');
  const users = useTexts('users');
  const requests = useTexts('requests');
  const incidents = useTexts('incidents');
  const transfer = useTexts('transfer');
  const audit = useTexts('audit');
  const sync = useTexts('sync');
  const { role, organization } = useMember();
  const unsent = useOutboxItems().length;
  const { signOut } = useDepartures();

  return (
    <Screen
      title={t('title')}
      subtitle={organization.name}
      actions={<RoundButton icon={Edit2} label={t('edit')} onPress={() => go('ProfileEditor')} />}
    >
      <ProfileHead />
      {useCan('organization.manage') && (
        <Menu title={t('setUp')}>
          <MenuItem label={common('sites')} icon={Buildings} onPress={() => go('Sites')} />
          <MenuItem label={users('title')} icon={Profile2User} onPress={() => go('People')} />
          <MenuItem label={users('invite')} icon={UserAdd} onPress={() => go('Invites')} />
          <MenuItem
            label={requests('settings')}
            icon={MessageQuestion}
            onPress={() => go('RequestSettings')}
          />
          <MenuItem label={t('organization')} icon={Briefcase} onPress={() => go('Organization')} />
          <MenuItem label={transfer('title')} icon={ArrowSwapVertical} onPress={() => go('Transfer')} />
          <MenuItem label={audit('title')} icon={ClipboardText} onPress={() => go('Audit')} />
        </Menu>
      )}
      {isStaff(role) && (
        <Menu title={t('atWork')}>
          {role === 'technician' && (
            <MenuItem label={incidents('title')} icon={Danger} onPress={() => go('Incidents')} />
          )}
          {!isManager(role) && (
            <MenuItem label={users('colleagues')} icon={Profile2User} onPress={() => go('People')} />
          )}
          <MenuItem label={sync('title')} icon={Refresh2} badge={unsent} onPress={() => go('Sync')} />
          <MenuItem label={t('recorded')} icon={Eye} onPress={() => go('Recorded')} />
        </Menu>
      )}
      <Menu title={t('settings')}>
        <LanguageItem />
        <AppearanceItem />
        <NotificationsItem />
        <MenuItem label={t('account')} icon={ShieldTick} onPress={() => go('Account')} />
      </Menu>
      <Menu>
        <MenuItem label={signOut.label} icon={Logout} tone="danger" onPress={signOut.onPress} />
      </Menu>
    </Screen>
  );
}
