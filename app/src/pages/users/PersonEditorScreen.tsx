import type { Reply } from '@keyround/core/api/contract';
import { refusedAs } from '@keyround/core/problems/validation';
import { userEndpoints } from '@keyround/core/users/contract';
import { useWatch } from 'react-hook-form';
import { FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { Screen } from '../../components/screen/Screen';
import { NotLoaded } from '../../components/states/QueryState';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { goBack, useParams } from '../../routes/navigate';
import { useFreshRead } from '../../services/useRead';
import { nameOf } from '../../services/users';
import { useWrite } from '../../services/useWrite';
import { useMember } from '../../session/useSession';
import { SiteField } from '../sites/SiteField';
import { RoleField } from './RoleField';

const schema = userEndpoints.editUser.input.refine(
  ({ role, site_ids }) => role === 'admin' || site_ids?.length !== 0,
  refusedAs('too_few', { limit: 1 }, 'site_ids'),
);

export function PersonEditorScreen() {
  const t = useTexts('users');
  const [{ id }] = useParams<'PersonEditor'>();
  const query = useFreshRead('getUser', { id });
  if (query.data) return <PersonForm person={query.data} />;
  return (
    <Screen title={t('edit')}>
      <NotLoaded query={query} />
    </Screen>
  );
}

function PersonForm({ person }: { person: Reply<'getUser'> }) {
  const t = useTexts('users');
  const common = useTexts('common');
  const { currency } = useMember().organization;
  const write = useWrite();
  const latestEmail = person.pending_email ?? person.email;
  const { name, phone, staff_number, role, site_ids, labour_rate } = person;
  const form = useSubmitForm({
    schema,
    defaults: { name, phone, staff_number, role, site_ids, labour_rate, email: latestEmail },
    async onSubmit({ email, ...values }) {
      await write('editUser', { ...values, id: person.id, email: email === latestEmail ? undefined : email });
      toast.success(t('saved'));
      goBack();
    },
  });
  const chosenRole = useWatch({ control: form.control, name: 'role' });

  return (
    <FormScreen form={form} title={t('edit')} subtitle={nameOf(person)}>
      <FormCard>
        <TextField form={form} name="name" label={common('name')} autoCapitalize="words" />
        <TextField
          form={form}
          name="email"
          kind="email"
          autoComplete="off"
          label={common('email')}
          hint={t('email.hint')}
        />
        <TextField
          form={form}
          name="phone"
          kind="phone"
          autoComplete="off"
          label={common('phone')}
          optional
        />
      </FormCard>
      <FormCard title={t('access')}>
        <RoleField form={form} name="role" />
        {chosenRole !== 'admin' && <SiteField form={form} name="site_ids" multiple />}
      </FormCard>
      {chosenRole !== 'occupant' && (
        <FormCard title={t('work')}>
          <TextField
            form={form}
            name="staff_number"
            kind="code"
            label={t('staffNumber')}
            hint={t('staffNumber.hint')}
            optional
          />
          <NumberField
            form={form}
            name="labour_rate"
            kind="decimal"
            unit={`${currency}/h`}
            label={t('labourRate')}
            hint={t('labourRate.hint')}
            optional
          />
        </FormCard>
      )}
    </FormScreen>
  );
}
