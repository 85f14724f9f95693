import Archive from 'iconsax-react-nativejs/dist/esm/Archive';
import RotateLeft from 'iconsax-react-nativejs/dist/esm/RotateLeft';
import { MenuItem } from '../components/detail/Menu';
import { confirm } from '../feedback/confirm';
import { useTexts } from '../i18n/useTexts';
import { useAction } from '../services/useWrite';

type Props = {
  texts: 'sites' | 'checkpoints' | 'patrolRoutes' | 'parts' | 'pmPlans';
  record: { name: string; archived: boolean };
  save: (archived: boolean) => Promise<unknown>;
};

/** The menu row that archives a record, after a question, or restores it. */
export function ArchiveItem({ texts, record: { name, archived }, save }: Props) {
  const t = useTexts(texts);
  const toggle = useAction(async () => {
    const question = {
      title: t('archive.title', { name }),
      message: t('archive.message'),
      confirmLabel: t('archive'),
      destructive: true,
    };
    if (archived || (await confirm(question))) await save(!archived);
  });
  return (
    <MenuItem
      icon={archived ? RotateLeft : Archive}
      label={t(archived ? 'restore' : 'archive')}
      tone={archived ? 'accent' : 'danger'}
      disabled={toggle.busy}
      onPress={toggle.run}
    />
  );
}
