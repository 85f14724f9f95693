import type { Site } from '@keyround/core/sites/contract';
import Archive from 'iconsax-react-nativejs/dist/esm/Archive';
import RotateLeft from 'iconsax-react-nativejs/dist/esm/RotateLeft';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { confirm } from '../../feedback/confirm';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { goBack } from '../../routes/navigate';
import { useAction, useWrite } from '../../services/useWrite';

export function ArchiveSite({ site: { id, name, archived } }: { site: Site }) {
  const t = useTexts('sites');
  const write = useWrite();
  const toggle = useAction(async () => {
    const question = {
      title: t('archive.title', { name }),
      message: t('archive.message'),
      confirmLabel: t('archive'),
      destructive: true,
    };
    if (!archived && !(await confirm(question))) return;
    await write('editSite', { id, archived: !archived });
    toast.success(t(archived ? 'restore.done' : 'archive.done'));
    goBack();
  });
  return (
    <Menu>
      <MenuItem
        label={t(archived ? 'restore' : 'archive')}
        icon={archived ? RotateLeft : Archive}
        tone={archived ? 'accent' : 'danger'}
        disabled={toggle.busy}
        onPress={toggle.run}
      />
    </Menu>
  );
}
