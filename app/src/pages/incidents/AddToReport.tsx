import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { useState } from 'react';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { NoteSheet } from '../../components/form/NoteSheet';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { useQueue } from '../../outbox/useOutbox';

export function AddToReport({ id }: { id: string }) {
  const t = useTexts('incidents');
  const queue = useQueue();
  const [isOpen, setOpen] = useState(false);

  async function add(note: string) {
    await queue('addToIncident', { id, note });
    toast.success(t('review.addition'));
  }

  return (
    <>
      <Menu>
        <MenuItem icon={Edit2} label={t('add')} tone="accent" onPress={() => setOpen(true)} />
      </Menu>
      {isOpen && (
        <NoteSheet
          title={t('add')}
          message={t('add.about')}
          label={t('add.label')}
          onSubmit={add}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
