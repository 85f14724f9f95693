import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { RoundButton } from '../../components/RoundButton';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useUnreadCount } from '../../services/inbox';

export function InboxBell() {
  const t = useTexts('inbox');
  return (
    <RoundButton
      icon={Notification}
      label={t('title')}
      badge={useUnreadCount()}
      onPress={() => go('Inbox')}
    />
  );
}
