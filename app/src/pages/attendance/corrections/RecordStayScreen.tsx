import { staffRoles } from '@keyround/core/access/roles';
import * as input from '@keyround/core/api/inputs';
import { Fact } from '../../../components/detail/Fact';
import { FormCard } from '../../../components/form/FormCard';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { useDevice } from '../../../domain/device';
import { useTexts } from '../../../i18n/useTexts';
import { goInstead, useParams } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { useWrite } from '../../../services/useWrite';
import { SiteField } from '../../sites/SiteField';
import { PersonField } from '../../users/PersonPickers';
import { TimesFields } from './TimesFields';
import { fromTyped, toTyped, typedTimes } from './typedTimes';

const schema = typedTimes.extend({ user_id: input.id, site_id: input.id });

export function RecordStayScreen() {
  const t = useTexts('attendance');
  const common = useTexts('common');
  const [params] = useParams<'RecordStay'>();
  const { clock } = useDevice();
  const { hasSeveral, current, byId, zoneOf } = useSites();
  const write = useWrite();
  const site_id = params.site_id ?? current?.id;
  const site = byId(site_id);
  const in_at = input.instant.safeParse(params.in_at).data ?? clock.now();
  const form = useSubmitForm({
    schema,
    defaults: { ...toTyped({ in_at }, zoneOf(site_id)), user_id: params.user_id, site_id },
    async onSubmit(typed) {
      const times = fromTyped(typed, zoneOf(typed.site_id), {});
      const stay = await write('recordStay', {
        ...times,
        user_id: typed.user_id,
        site_id: typed.site_id,
        reason: typed.reason,
      });
      goInstead('Stay', { id: stay.id });
    },
  });
  return (
    <FormScreen form={form} title={t('entry.title')} subtitle={t('entry.subtitle')}>
      <FormCard>
        {params.name ? (
          <Fact label={t('person')} value={params.name} />
        ) : (
          <PersonField form={form} name="user_id" label={t('person')} roles={staffRoles} withDeactivated />
        )}
        {site?.archived ? (
          <Fact label={common('site')} value={site.name} />
        ) : (
          (hasSeveral || !site) && <SiteField form={form} name="site_id" />
        )}
      </FormCard>
      <FormCard>
        <TimesFields form={form} mayBeOpen />
      </FormCard>
    </FormScreen>
  );
}
