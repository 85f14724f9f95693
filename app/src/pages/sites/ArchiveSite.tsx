import type { Site } from '@keyround/core/sites/contract';
import { Menu } from '../../components/detail/Menu';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { goBack } from '../../routes/navigate';
import { useWrite } from '../../services/useWrite';
import { ArchiveItem } from '../ArchiveItem';

export function ArchiveSite({ site }: { site: Site }) {
  const t = useTexts('sites');
  const write = useWrite();
  async function save(archived: boolean) {
    await write('editSite', { id: site.id, archived });
    toast.success(t(archived ? 'archive.done' : 'restore.done'));
    goBack();
  }
  return (
    <Menu>
      <ArchiveItem texts="sites" record={site} save={save} />
    </Menu>
  );
}
