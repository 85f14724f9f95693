import { contract, type Reply } from '@keyround/core/api/contract';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Hospital from 'iconsax-react-nativejs/dist/esm/Hospital';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Radar from 'iconsax-react-nativejs/dist/esm/Radar';
import { Fact } from '../../components/detail/Fact';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { ListRow } from '../../components/list/ListRow';
import { Section } from '../../components/Section';
import { QueryState } from '../../components/states/QueryState';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { useWrite } from '../../services/useWrite';
import { joinMeta } from '../../utils/joinMeta';
import { SiteField } from '../sites/SiteField';
import { answerTo, statusPill } from './looks';
import { ReachCard } from './ReachCard';

export function DrillScreen() {
  const t = useTexts('alerts');
  const write = useWrite();
  const [{ sent }, setParams] = useParams<'Drill'>();
  const readiness = useRead('getSosReadiness', {});
  const form = useSubmitForm({
    schema: contract.startDrill.input,
    defaults: { site_id: useSites().current?.id },
    async onSubmit(values) {
      const { id } = await write('startDrill', values);
      setParams({ sent: id });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('drill.title')}
      subtitle={t('drill.subtitle')}
      submitLabel={t('drill.send')}
    >
      {sent !== undefined && <Outcome id={sent} />}
      <FormCard>
        <Text>{t('drill.explained')}</Text>
        <SiteField form={form} name="site_id" />
      </FormCard>
      <Section title={t('ready.title')}>
        <QueryState query={readiness}>{(data) => <Readiness {...data} />}</QueryState>
      </Section>
    </FormScreen>
  );
}

function Outcome({ id }: { id: string }) {
  const t = useTexts('alerts');
  return (
    <QueryState query={useRead('getAlert', { id })}>
      {(drill) => (
        <>
          <ListRow
            icon={Radar}
            title={t('drill')}
            meta={answerTo(t, drill) ?? t('drill.waiting')}
            pill={statusPill(t, drill)}
            onPress={() => go('Alert', { id })}
          />
          <ReachCard alert={drill} />
        </>
      )}
    </QueryState>
  );
}

function Readiness({ push_gateway, has_emergency_phone, sites, managers }: Reply<'getSosReadiness'>) {
  const t = useTexts('alerts');
  const exposed = sites.filter((site) => !site.has_supervisor || !site.has_phone);
  const unreachable = push_gateway ? managers.filter((manager) => !manager.has_push_token) : [];
  const coverage = unreachable.length > 0 ? 'some' : 'all';
  const pushState = push_gateway ? coverage : 'none';

  function verdict(isReady: boolean) {
    const tone = isReady ? 'good' : 'warning';
    return { tone, pill: { tone, label: t(isReady ? 'ready.yes' : 'ready.no') } } as const;
  }

  return (
    <>
      <SummaryCard
        {...verdict(exposed.length === 0)}
        icon={Buildings}
        title={t('ready.sites')}
        meta={t(exposed.length === 0 ? 'ready.sites.all' : 'ready.sites.some')}
      >
        {exposed.map(({ id, name, has_supervisor, has_phone }) => (
          <Fact
            key={id}
            label={name}
            value={joinMeta([!has_supervisor && t('ready.noSupervisor'), !has_phone && t('ready.noPhone')])}
            color="warning"
            onPress={has_phone ? undefined : () => go('SiteEditor', { id })}
          />
        ))}
      </SummaryCard>
      <SummaryCard
        {...verdict(pushState === 'all')}
        icon={Mobile}
        title={t('ready.push')}
        meta={t(`ready.push.${pushState}`)}
      >
        {unreachable.map(({ id, name }) => (
          <Fact key={id} label={name} value={t('ready.noToken')} color="warning" />
        ))}
      </SummaryCard>
      <SummaryCard
        {...verdict(has_emergency_phone)}
        icon={Hospital}
        title={t('emergencyNumber')}
        meta={t(has_emergency_phone ? 'ready.emergency.set' : 'ready.emergency.unset')}
      />
    </>
  );
}
