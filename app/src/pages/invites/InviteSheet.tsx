import type { Invite } from '@keyround/core/invites/contract';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Fact } from '../../components/detail/Fact';
import { Sheet } from '../../components/sheet/Sheet';
import { confirm } from '../../feedback/confirm';
import { toast } from '../../feedback/toast';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useAction, useWrite } from '../../services/useWrite';
import { useMember } from '../../session/useSession';
import { useSiteNames } from '../users/useSiteNames';
import { CorrectionSheet } from './CorrectionSheet';

type Props = { invite: Invite; onClose: () => void };

export function InviteSheet({ invite, onClose }: Props) {
  const t = useTexts('invites');
  const common = useTexts('common');
  const format = useFormat();
  const { timezone } = useMember().organization;
  const sitesOf = useSiteNames();
  const write = useWrite();
  const [isEditing, setEditing] = useState(false);
  const { id, email } = invite;
  const resend = useAction(async () => {
    await write('resendInvite', { id });
    toast.success(t('resent'));
    onClose();
  });
  const revoke = useAction(async () => {
    const question = {
      title: t('revoke.title'),
      message: t('revoke.message', { email }),
      confirmLabel: t('revoke.confirm'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await write('revokeInvite', { id });
    toast.success(t('revoked'));
    onClose();
  });

  if (isEditing) return <CorrectionSheet invite={invite} onClose={onClose} />;
  return (
    <Sheet
      title={email}
      onClose={onClose}
      footer={
        <>
          <Button label={t('resend')} icon={Send2} busy={resend.busy} onPress={resend.run} />
          <Button label={t('edit')} variant="quiet" onPress={() => setEditing(true)} />
          <Button
            label={t('revoke')}
            variant="quiet"
            color="danger"
            busy={revoke.busy}
            onPress={revoke.run}
          />
        </>
      }
    >
      <Fact label={common('role')} value={common(`role.${invite.role}`)} />
      <Fact label={common('sites')} value={sitesOf(invite)} />
      <Fact label={t('sender')} value={invite.sender_name} />
      <Fact
        label={t(invite.expired ? 'expired' : 'expires')}
        value={format.when(invite.expires_at, timezone)}
      />
    </Sheet>
  );
}
