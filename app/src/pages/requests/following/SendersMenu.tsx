import type { FollowedRequest } from '@keyround/core/requests/records';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { useState } from 'react';
import { Menu, MenuItem } from '../../../components/detail/Menu';
import { confirm } from '../../../feedback/confirm';
import { useTexts } from '../../../i18n/useTexts';
import { useAction } from '../../../services/useWrite';
import { EditSheet, type Editing } from '../EditSheet';

type Props = Editing & { request: FollowedRequest; onWithdraw: () => Promise<unknown> };

export function SendersMenu({ request, onWithdraw, ...editing }: Props) {
  const t = useTexts('requests');
  const [isEditing, setEditing] = useState(false);
  const withdraw = useAction(async () => {
    const question = {
      title: t('withdraw.title'),
      message: t('withdraw.message'),
      confirmLabel: t('withdraw'),
    };
    if (await confirm({ ...question, destructive: true })) await onWithdraw();
  });
  if (request.status !== 'submitted') return null;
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
      {isEditing && <EditSheet {...editing} request={request} onClose={() => setEditing(false)} />}
    </>
  );
}
