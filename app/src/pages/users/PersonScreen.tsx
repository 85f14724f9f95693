import type { User } from '@keyround/core/users/contract';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Money from 'iconsax-react-nativejs/dist/esm/Money';
import Personalcard from 'iconsax-react-nativejs/dist/esm/Personalcard';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import SmsTracking from 'iconsax-react-nativejs/dist/esm/SmsTracking';
import { Banner } from '../../components/Banner';
import { Fact } from '../../components/detail/Fact';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { QueryState } from '../../components/states/QueryState';
import { useDevice } from '../../domain/device';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useRead } from '../../services/useRead';
import { nameOf } from '../../services/users';
import { useAction } from '../../services/useWrite';
import { useCan, useMember } from '../../session/useSession';
import { PersonActions } from './PersonActions';
import { PersonRecords } from './PersonRecords';
import { useSiteNames } from './useSiteNames';

export function PersonScreen() {
  const t = useTexts('users');
  const [{ id }] = useParams<'Person'>();
  const query = useRead('getUser', { id });
  const mayManage = useCan('users.manage');
  const mayReview = useCan('reports.read');
  return (
    <Screen
      title={t('person')}
      subtitle={useMember().organization.name}
      onRefresh={query.refetch}
      actions={
        mayManage &&
        query.data?.deleted === false && (
          <RoundButton icon={Edit2} label={t('edit')} onPress={() => go('PersonEditor', { id })} />
        )
      }
    >
      <QueryState query={query}>
        {(person) => (
          <>
            {person.pending_email ? (
              <Banner
                tone="accent"
                icon={SmsTracking}
                message={t('email.pending', { email: person.pending_email })}
              />
            ) : null}
            <PersonCard person={person} />
            {mayReview && <PersonRecords person={person} />}
            {mayManage && <PersonActions person={person} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function PersonCard({ person }: { person: User }) {
  const t = useTexts('users');
  const common = useTexts('common');
  const organizations = useTexts('organizations');
  const format = useFormat();
  const { currency } = useMember().organization;
  const { telephone } = useDevice();
  const sitesOf = useSiteNames();
  const call = useAction(() => telephone.call(person.phone));
  const { labour_rate, last_seen_at } = person;
  return (
    <SummaryCard
      title={nameOf(person)}
      avatar={nameOf(person)}
      meta={person.email}
      pill={
        person.active
          ? { label: t('active'), tone: 'good' }
          : { label: t(person.deleted ? 'deleted' : 'deactivated') }
      }
    >
      <Fact icon={Call} label={common('phone')} value={person.phone} onPress={call.run} />
      <Fact icon={ShieldTick} label={common('role')} value={common(`role.${person.role}`)} />
      <Fact icon={Buildings} label={common('sites')} value={sitesOf(person) || common('none')} />
      <Fact icon={Personalcard} label={t('staffNumber')} value={person.staff_number} />
      <Fact
        icon={Money}
        label={t('labourRate')}
        value={labour_rate && organizations('perHour', { price: format.price(labour_rate, currency) })}
      />
      <Fact icon={Refresh2} label={t('lastSync')} value={last_seen_at && format.ago(last_seen_at)} />
    </SummaryCard>
  );
}
