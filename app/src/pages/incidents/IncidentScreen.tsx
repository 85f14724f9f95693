import type { Incident } from '@keyround/core/incidents/contract';
import { priorityFor } from '@keyround/core/incidents/rules';
import { faultStage, needsOrder } from '@keyround/core/incidents/thread';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/detail/Columns';
import { Timeline } from '../../components/detail/Timeline';
import { Screen } from '../../components/screen/Screen';
import { QueryState } from '../../components/states/QueryState';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useKept, useUnsent } from '../../outbox/useOutbox';
import { goBack, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { useAction, useWrite } from '../../services/useWrite';
import { useCan, useMember, useSession } from '../../session/useSession';
import { useNewsSeen } from '../inbox/useNewsSeen';
import { NewOrderSheet } from '../requests/triage/NewOrderSheet';
import { AddToReport } from './AddToReport';
import { IsItFixed } from './faults/IsItFixed';
import { IncidentMenu } from './IncidentMenu';
import { IncidentSummary } from './IncidentSummary';
import { severityTones, useIncidentWords } from './useIncidentWords';

const MAP_HEIGHT_PT = 220;

export function IncidentScreen() {
  const t = useTexts('incidents');
  const [{ id }] = useParams<'Incident'>();
  const unsent = useUnsent(id);
  const manages = useCan('incidents.manage') && !unsent;
  const me = useMember();
  const mayCheck = useCan('patrols.walk');
  const kept = useKept('getMyIncidents');
  const onDevice = kept.data?.items.find((incident) => incident.id === id);
  const fromServer = useRead('getIncident', onDevice ? null : { id });
  const query = onDevice ? { ...kept, data: onDevice } : fromServer;
  useNewsSeen(id);

  return (
    <Screen
      title={t('incident')}
      subtitle={useSites().nameOf(query.data?.site_id)}
      width="wide"
      onRefresh={query.refetch}
      footer={manages && query.data && needsOrder(query.data) && <OrderButton incident={query.data} />}
    >
      <QueryState query={query}>
        {(incident) => (
          <Columns
            aside={
              <>
                <History incident={incident} />
                {!unsent && <IncidentMenu incident={incident} manages={manages} />}
              </>
            }
          >
            <IncidentSummary incident={incident} />
            {mayCheck && faultStage(incident) === 'to_check' && (
              // A closed fault is no longer a guard's to see.
              <IsItFixed fault={incident} onFixed={manages ? undefined : goBack} />
            )}
            {incident.reporter_id === me.id && <AddToReport id={id} />}
            <Position incident={incident} />
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}

function OrderButton({ incident }: { incident: Incident }) {
  const t = useTexts('requests');
  const faults = useTexts('faults');
  const write = useWrite();
  const { api } = useSession();
  const [source, setSource] = useState<Incident>();
  const failedOrderId = faultStage(incident) === 'not_fixed' && incident.work_order_id;
  // A follow-up is on the asset that was worked on, which the report may not have named.
  const open = useAction(async () => {
    const { asset_id, asset_name } = failedOrderId
      ? await api.call('getWorkOrder', { id: failedOrderId })
      : incident;
    setSource({ ...incident, asset_id, asset_name });
  });
  return (
    <>
      <Button
        label={failedOrderId ? faults('followUp') : t('convert')}
        icon={ClipboardText}
        busy={open.busy}
        onPress={open.run}
      />
      {source && (
        <NewOrderSheet
          source={source}
          priority={priorityFor(incident.severity)}
          create={async (choices) =>
            (await write('orderIncidentRepair', { ...choices, id: incident.id })).number
          }
          onClose={() => setSource(undefined)}
        />
      )}
    </>
  );
}

function Position({ incident }: { incident: Incident }) {
  const t = useTexts('incidents');
  const { Map } = useDevice();
  const words = useIncidentWords();
  const site = useSites().byId(incident.site_id);
  const { id, lat, lng, severity } = incident;
  return (
    <Card title={t('position')}>
      {lat !== null && lng !== null && (
        <Map
          accessibilityLabel={t('map')}
          height={MAP_HEIGHT_PT}
          fence={site}
          pins={[{ id, lat, lng, label: '!', tone: severityTones[severity] }]}
        />
      )}
      <Text variant="meta" selectable>
        {words.position(incident)}
      </Text>
    </Card>
  );
}

function History({ incident }: { incident: Incident }) {
  const t = useTexts('incidents');
  const format = useFormat();
  const words = useIncidentWords();
  const zone = useSites().zoneOf(incident.site_id);
  const reported = {
    title: t(incident.run_id ? 'reportedOnPatrol' : 'reported'),
    meta: [format.when(incident.at, zone), incident.reporter_name],
    note: words.doubts(incident),
    tone: severityTones[incident.severity],
  };
  const sequel = words
    .sequel(incident)
    .map((entry) => ({ ...entry, meta: [format.when(entry.at, zone), entry.by] }));
  return (
    <Card title={t('history')}>
      <Timeline events={[reported, ...sequel]} />
    </Card>
  );
}
