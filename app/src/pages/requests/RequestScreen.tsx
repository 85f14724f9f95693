import type { ServiceRequest } from '@keyround/core/requests/records';
import { Screen } from '../../components/screen/Screen';
import { QueryState } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { useParams } from '../../routes/navigate';
import { useSendPhoto } from '../../services/photos';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { useWrite } from '../../services/useWrite';
import { useCan } from '../../session/useSession';
import { useNewsSeen } from '../inbox/useNewsSeen';
import { PhotoGrid } from '../photos/PhotoGrid';
import { DutyPhone } from './DutyPhone';
import { Following } from './following/Following';
import { SendersMenu } from './following/SendersMenu';
import { ConvertButton } from './triage/ConvertSheet';
import { TriageDetail } from './triage/TriageDetail';
import { useRequestEditing } from './useRequestEditing';

export function RequestScreen() {
  const t = useTexts('requests');
  const [{ id }] = useParams<'Request'>();
  const query = useRead('getRequest', { id });
  const triages = useCan('requests.triage');
  useNewsSeen(id, triages ? undefined : query.data?.steps.length);
  const Detail = triages ? TriageDetail : OwnRequest;
  return (
    <Screen
      title={t(triages ? 'request' : 'yourRequest')}
      subtitle={useSites().nameOf(query.data?.site_id)}
      width={triages ? 'wide' : 'readable'}
      onRefresh={query.refetch}
      footer={triages && query.data?.status === 'submitted' && <ConvertButton request={query.data} />}
    >
      <QueryState query={query}>{(request) => <Detail request={request} />}</QueryState>
    </Screen>
  );
}

function OwnRequest({ request }: { request: ServiceRequest }) {
  const { id, site_id, status } = request;
  const write = useWrite();
  const sendPhoto = useSendPhoto();
  const editing = useRequestEditing(id);
  const isOpen = status === 'submitted' || status === 'accepted';
  return (
    <Following
      request={request}
      timeZone={useSites().zoneOf(site_id)}
      notice={request.urgent && isOpen && <DutyPhone siteId={site_id} />}
      photos={
        <PhotoGrid
          photos={request.photos}
          onAdd={isOpen && ((photo) => sendPhoto('addRequestPhoto', id, photo))}
        />
      }
      menu={
        <SendersMenu {...editing} request={request} onWithdraw={() => write('withdrawRequest', { id })} />
      }
      onReply={(reply) => write('replyToRequest', { ...reply, id })}
      onRate={(rating) => write('rateRequest', { ...rating, id })}
    />
  );
}
