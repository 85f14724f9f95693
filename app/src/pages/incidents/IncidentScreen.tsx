import type { Incident } from '@keyround/core/incidents/contract';
import { isRepairable, priorityFor } from '@keyround/core/incidents/rules';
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
import { useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { useWrite } from '../../services/useWrite';
import { useCan } from '../../session/useSession';
import { NewOrderSheet } from '../requests/triage/NewOrderSheet';
import { IncidentMenu } from './IncidentMenu';
import { IncidentSummary } from './IncidentSummary';
import { severityTones, statusTones, useIncidentWords } from './useIncidentWords';

const MAP_HEIGHT_PT = 220;

export function IncidentScreen() {
  const t = useTexts('incidents');
  const [{ id }] = useParams<'Incident'>();
  const unsent = useUnsent(id);
  const manages = useCan('incidents.manage') && !unsent;
  const kept = useKept('getMyIncidents');
  const onDevice = kept.data?.items.find((incident) => incident.id === id);
  const fromServer = useRead('getIncident', onDevice ? null : { id });
  const query = onDevice ? { ...kept, data: onDevice } : fromServer;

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
            <Position incident={incident} />
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}

const needsOrder = ({ category, status, work_order_status }: Incident) =>
  isRepairable(category) && status !== 'closed' && (work_order_status ?? 'cancelled') === 'cancelled';

function OrderButton({ incident }: { incident: Incident }) {
  const t = useTexts('requests');
  const write = useWrite();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label={t('convert')} icon={ClipboardText} onPress={() => setOpen(true)} />
      {open && (
        <NewOrderSheet
          source={incident}
          priority={priorityFor(incident.severity)}
          create={async (choices) =>
            (await write('orderIncidentRepair', { ...choices, id: incident.id })).number
          }
          onClose={() => setOpen(false)}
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
  const reviews = incident.reviews.map((review) => ({
    title: words.review(review),
    meta: [format.when(review.at, zone), review.user_name],
    note: review.note,
    tone: statusTones[review.status ?? 'in_review'],
  }));
  return (
    <Card title={t('history')}>
      <Timeline events={[reported, ...reviews]} />
    </Card>
  );
}
