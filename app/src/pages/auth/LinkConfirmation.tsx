import type { Reply } from '@keyround/core/api/contract';
import { authEndpoints } from '@keyround/core/auth/contract';
import Briefcase from 'iconsax-react-nativejs/dist/esm/Briefcase';
import Login from 'iconsax-react-nativejs/dist/esm/Login';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import { useContext } from 'react';
import { Linking } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { Row } from '../../components/Stack';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';
import { mailedLink } from '../../routes/arrivals';
import { useAction } from '../../services/useWrite';
import { useEnter } from '../../session/useEnter';
import { SessionContext, usePublicApi } from '../../session/useSession';
import { useIsWide } from '../../theme/useIsWide';
import { useConfirmDecline } from '../invites/useConfirmDecline';
import { Cover } from './Cover';

type Props = { token: string; link: Reply<'describeLink'> };

export function LinkConfirmation({ token, link: { purpose, email, invite } }: Props) {
  const t = useTexts('auth');
  const common = useTexts('common');
  const api = usePublicApi();
  const enter = useEnter();
  const session = useContext(SessionContext);
  const isWide = useIsWide();
  const isPhoneBrowser = useDevice().kind === 'browser' && !isWide;
  const confirmDecline = useConfirmDecline();

  const form = useSubmitForm({
    schema: authEndpoints.verifySignIn.input,
    defaults: { token },
    async onSubmit(proof) {
      const tokens = await api.call('verifySignIn', proof);
      mailedLink.set({ token, isUsed: true });
      try {
        await session?.signOut();
        await enter(tokens);
      } finally {
        mailedLink.set(null);
      }
    },
  });
  const decline = useAction(async () => {
    if (!invite || !(await confirmDecline(invite))) return;
    await api.call('declineMailedInvite', { token });
    mailedLink.set(null);
  });

  return (
    <Cover title={t(`link.${purpose}.title`)} prompt={t(`link.${purpose}.prompt`, { email })}>
      {session && session.me.email !== email && (
        <Banner message={t('link.switch', { email: session.me.email })} />
      )}
      <SummaryCard
        icon={invite ? Briefcase : Sms}
        title={invite?.organization_name ?? t('link.account')}
        meta={invite ? [common(`role.${invite.role}`), t('link.from', { name: invite.sender_name })] : email}
      >
        <SubmitButton form={form} label={t('link.confirm')} icon={Login} />
        {isPhoneBrowser && (
          <Button
            variant="link"
            icon={Mobile}
            label={t('link.inApp')}
            onPress={() => void Linking.openURL(`keyround://link#token=${token}`)}
          />
        )}
      </SummaryCard>
      <Row justify="center" wrap>
        {invite && (
          <Button
            variant="link"
            color="secondary"
            label={t('link.decline')}
            busy={decline.busy}
            onPress={decline.run}
          />
        )}
        <Button
          variant="link"
          color="secondary"
          label={t('link.notNow')}
          onPress={() => mailedLink.set(null)}
        />
      </Row>
    </Cover>
  );
}
