import { can } from '@keyround/core/access/permissions';
import { isStaff, staffRoles } from '@keyround/core/access/roles';
import type { Reply } from '@keyround/core/api/contract';
import { userEndpoints } from '@keyround/core/users/contract';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Fact } from '../../components/detail/Fact';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { FormCard } from '../../components/form/FormCard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { Screen } from '../../components/screen/Screen';
import { NotLoaded } from '../../components/states/QueryState';
import { Text } from '../../components/Text';
import { toast } from '../../feedback/toast';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { goBack, useParams } from '../../routes/navigate';
import { useFreshRead } from '../../services/useRead';
import { nameOf } from '../../services/users';
import { useWrite } from '../../services/useWrite';
import { useMember } from '../../session/useSession';
import { PersonField } from './PersonPickers';

export function DeactivationScreen() {
  const t = useTexts('users');
  const [{ id }] = useParams<'Deactivation'>();
  const query = useFreshRead('getHandover', { id });
  if (query.data) return <HandoverForm {...query.data} />;
  return (
    <Screen title={t('deactivate')}>
      <NotLoaded query={query} />
    </Screen>
  );
}

function HandoverForm({ user, shifts, work_orders, pm_plans }: Reply<'getHandover'>) {
  const t = useTexts('users');
  const common = useTexts('common');
  const format = useFormat();
  const { timezone } = useMember().organization;
  const write = useWrite();
  const name = nameOf(user);
  const form = useSubmitForm({
    schema: userEndpoints.editUser.input,
    defaults: { active: false },
    async onSubmit(values) {
      await write('editUser', { ...values, id: user.id });
      toast.success(t('deactivate.done', { name }));
      goBack();
    },
  });
  const hasRepairs = work_orders + pm_plans > 0;

  return (
    <Screen
      title={t('deactivate')}
      subtitle={t('deactivate.subtitle')}
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          icon={UserRemove}
          label={t('deactivate.confirm', { name })}
        />
      }
    >
      <SummaryCard title={name} avatar={name} meta={common(`role.${user.role}`)}>
        <Text color="secondary">{t('deactivate.message')}</Text>
        <Fact
          icon={Refresh2}
          label={t('lastSync')}
          value={user.last_seen_at ? format.when(user.last_seen_at, timezone) : t('lastSync.never')}
        />
      </SummaryCard>
      {isStaff(user.role) && (
        <>
          <Banner icon={CloudCross} message={t('deactivate.unsent')} />
          <Card title={t('handover')}>
            <Fact icon={Calendar} label={t('handover.shifts')} value={shifts} />
            <Fact icon={ClipboardText} label={t('handover.orders')} value={work_orders} />
            <Fact icon={Repeat} label={t('handover.plans')} value={pm_plans} />
          </Card>
          {(shifts > 0 || hasRepairs) && (
            <FormCard>
              <PersonField
                form={form}
                name="successor_id"
                label={t('successor')}
                placeholder={t('successor.none')}
                hint={t('successor.hint')}
                roles={hasRepairs ? staffRoles.filter((role) => can(role, 'work_orders.work')) : staffRoles}
                except={user.id}
                optional
              />
            </FormCard>
          )}
        </>
      )}
    </Screen>
  );
}
