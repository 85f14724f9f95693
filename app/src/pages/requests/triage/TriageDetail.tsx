import type { ServiceRequest } from '@keyround/core/requests/records';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { Columns } from '../../../components/detail/Columns';
import { Fact } from '../../../components/detail/Fact';
import { SummaryCard } from '../../../components/detail/SummaryCard';
import { ListRow } from '../../../components/list/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../domain/device';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { useAction, useWrite } from '../../../services/useWrite';
import { PhotoGrid } from '../../photos/PhotoGrid';
import { Conversation } from '../following/Conversation';
import { GivenRating } from '../following/Rating';
import { useRequestWords } from '../useRequestWords';
import { SimilarRequests } from './SimilarRequests';
import { TriageMenu } from './TriageMenu';

export function TriageDetail({ request }: { request: ServiceRequest }) {
  const t = useTexts('requests');
  const orders = useTexts('workOrders');
  const write = useWrite();
  const zone = useSites().zoneOf(request.site_id);
  const { id, work_order, work_order_id } = request;
  // A caller with no account has nowhere to read a reply.
  const hasReader = request.requester_id !== null || request.channel === 'poster';

  return (
    <Columns
      aside={
        <Conversation
          steps={request.steps}
          timeZone={zone}
          reader="team"
          onReply={hasReader && ((reply) => write('replyToRequest', { ...reply, id }))}
        />
      }
    >
      <Summary request={request} />
      <GivenRating title={t('rating')} request={request} />
      {work_order && work_order_id && (
        <ListRow
          icon={ClipboardText}
          title={t('order', { number: work_order.number })}
          meta={[orders(`status.${work_order.status}`), work_order.assignee_name, work_order.title]}
          onPress={() => go('WorkOrder', { id: work_order_id })}
        />
      )}
      <SimilarRequests request={request} />
      {request.status === 'submitted' && <TriageMenu request={request} />}
    </Columns>
  );
}

function Summary({ request }: { request: ServiceRequest }) {
  const t = useTexts('requests');
  const common = useTexts('common');
  const format = useFormat();
  const words = useRequestWords();
  const { telephone } = useDevice();
  const call = useAction(() => telephone.call(request.contact_phone));
  const { asset_id, urgent } = request;
  return (
    <SummaryCard
      {...words.row(request)}
      title={words.category(request.category).label}
      tone={urgent ? 'danger' : 'accent'}
      meta={[format.ago(request.created_at), t(`channel.${request.channel}`)]}
      trailing={urgent && <Pill label={t('urgent')} tone="danger" />}
    >
      <Text selectable>{request.description}</Text>
      <PhotoGrid photos={request.photos} />
      <Fact icon={Location} label={t('place')} value={request.location} />
      <Fact icon={User} label={t('from')} value={request.contact_name} />
      <Fact icon={Call} label={common('phone')} value={request.contact_phone} onPress={call.run} />
      {asset_id && (
        <Fact
          icon={Box}
          label={t('asset')}
          value={request.asset_name}
          onPress={() => go('Asset', { id: asset_id })}
        />
      )}
    </SummaryCard>
  );
}
