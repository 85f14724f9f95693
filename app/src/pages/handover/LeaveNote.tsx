import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { useState } from 'react';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { useTexts } from '../../i18n/useTexts';
import { useQueue } from '../../outbox/useOutbox';
import { NoteEditor } from './NoteEditor';

export function LeaveNote({ siteId }: { siteId: string }) {
  const t = useTexts('handover');
  const queue = useQueue();
  const [isWriting, setWriting] = useState(false);
  return (
    <>
      <Menu>
        <MenuItem icon={Edit2} tone="accent" label={t('leave')} onPress={() => setWriting(true)} />
      </Menu>
      {isWriting && (
        <NoteEditor
          title={t('leave.title')}
          message={t('leave.hint')}
          placeholder={t('leave.example')}
          submitLabel={t('leave.send')}
          save={(text) => queue('leaveHandoverNote', { site_id: siteId, text })}
          onClose={() => setWriting(false)}
        />
      )}
    </>
  );
}
