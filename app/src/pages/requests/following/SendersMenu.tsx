import type { ListedRequest } from '@keyround/core/requests/records';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { useState } from 'react';
import { Menu, MenuItem } from '../../../components/detail/Menu';
import { confirm } from '../../../feedback/confirm';
import { useTexts } from '../../../i18n/useTexts';
import { useAction, useWrite } from '../../../services/useWrite';
import { EditSheet } from '../EditSheet';

export function SendersMenu({ request }: { request: ListedRequest }) {
  const t = useTexts('requests');
  const write = useWrite();
  const [isEditing, setEditing] = useState(false);
  const withdraw = useAction(async () => {
    const question = {
      title: t('withdraw.title'),
      message: t('withdraw.message'),
      confirmLabel: t('withdraw'),
    };
    if (await confirm({ ...question, destructive: true })) await write('withdrawRequest', { id: request.id });
  });
  return (
    <>
      <Menu>
        <MenuItem icon={Edit2} label={t('edit')} onPress={() => setEditing(true)} />
        <MenuItem
          icon={CloseCircle}
          label={t('withdraw')}
          tone="danger"
          disabled={withdraw.busy}
          onPress={withdraw.run}
        />
      </Menu>
      {isEditing && <EditSheet request={request} onClose={() => setEditing(false)} />}
    </>
  );
}
