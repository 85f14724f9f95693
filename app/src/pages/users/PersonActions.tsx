import type { User } from '@keyround/core/users/contract';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import UserTick from 'iconsax-react-nativejs/dist/esm/UserTick';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { confirm } from '../../feedback/confirm';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { nameOf } from '../../services/users';
import { useAction, useWrite } from '../../services/useWrite';
import { useMe } from '../../session/useSession';

/** What an admin can do about someone's access. */
export function PersonActions({ person }: { person: User }) {
  const t = useTexts('users');
  const write = useWrite();
  const { id, active, deleted } = person;
  const named = { name: nameOf(person) };
  const isOther = useMe().id !== id;

  const afterAsking = useAction(async (action: 'signOutUser' | 'deleteUser') => {
    const question = {
      title: t(`${action}.title`, named),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await write(action, { id });
    toast.success(t(`${action}.done`, named));
  });
  const reactivate = useAction(async () => {
    await write('editUser', { id, active: true });
    toast.success(t('reactivate.done', named));
  });
  const disabled = afterAsking.busy || reactivate.busy;

  return (
    <>
      <Menu>
        <MenuItem label={t('history')} icon={ClipboardText} onPress={() => go('Audit', { record_id: id })} />
      </Menu>
      {active && isOther && (
        <Menu title={t('access')}>
          <MenuItem
            label={t('signOutUser')}
            icon={Mobile}
            tone="accent"
            disabled={disabled}
            onPress={() => afterAsking.run('signOutUser')}
          />
          <MenuItem
            label={t('deactivate')}
            icon={UserRemove}
            tone="danger"
            onPress={() => go('Deactivation', { id })}
          />
        </Menu>
      )}
      {!active && !deleted && (
        <Menu title={t('access')}>
          <MenuItem
            label={t('reactivate')}
            icon={UserTick}
            tone="accent"
            disabled={disabled}
            onPress={reactivate.run}
          />
          <MenuItem
            label={t('deleteUser.confirm')}
            icon={Trash}
            tone="danger"
            disabled={disabled}
            onPress={() => afterAsking.run('deleteUser')}
          />
        </Menu>
      )}
    </>
  );
}
