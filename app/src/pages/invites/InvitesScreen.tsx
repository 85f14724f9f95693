import { INVITE_DAYS } from '@keyround/core/invites/contract';
import { Columns } from '../../components/detail/Columns';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { Loading } from '../../components/states/Loading';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useImportAction } from '../transfer/offers';
import { InviteForm } from './InviteForm';
import { PendingInvites } from './PendingInvites';

export function InvitesScreen() {
  const t = useTexts('invites');
  const { loaded } = useSites();
  const importAction = useImportAction('users');
  return (
    <Screen title={t('title')} subtitle={t('subtitle', { days: INVITE_DAYS })} width="wide">
      <Columns aside={<PendingInvites />}>
        <Section title={t('new')} action={importAction}>
          {loaded ? <InviteForm /> : <Loading />}
        </Section>
      </Columns>
    </Screen>
  );
}
