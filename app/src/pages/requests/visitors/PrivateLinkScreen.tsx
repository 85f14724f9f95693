import type { Reply } from '@keyround/core/api/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { SummaryCard } from '../../../components/detail/SummaryCard';
import { Screen } from '../../../components/screen/Screen';
import { RefreshFailure } from '../../../components/states/QueryState';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../domain/device';
import { toast } from '../../../feedback/toast';
import { useTexts } from '../../../i18n/useTexts';
import { useParams } from '../../../routes/navigate';
import { useAction } from '../../../services/useWrite';
import { usePublicApi } from '../../../session/useSession';
import { PhotoTiles } from '../../photos/PhotoTiles';
import { Following } from '../following/Following';
import { SendersMenu } from '../following/SendersMenu';
import { DeadEnd } from './DeadEnd';

/** The live channel is for accounts, so this page asks. */
const POLL_MS = 10_000;

export function PrivateLinkScreen() {
  const t = useTexts('requests');
  const [{ token }] = useParams<'PrivateLink'>();
  const api = usePublicApi();
  const { newId } = useDevice();
  const queries = useQueryClient();
  const [replyId, setReplyId] = useState(newId);
  const queryKey = ['getPublicRequest', token];
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => api.call('getPublicRequest', { token }, { signal }),
    persister: undefined,
    refetchInterval: ({ state }) => (state.data ? POLL_MS : false),
  });
  const request = query.data;
  if (!request) return <DeadEnd query={query} title={t('lost.title')} message={t('lost.message')} />;

  const show = (changed: Reply<'getPublicRequest'>) => queries.setQueryData(queryKey, changed);
  const photos = request.photos.map(({ id, url }) => ({ id, uri: api.serverUrl + url }));
  return (
    <Screen home title={t('yourRequest')} onRefresh={query.refetch}>
      <RefreshFailure query={query} />
      <Following
        request={request}
        timeZone={request.timezone}
        notice={
          request.rating === null &&
          request.status !== 'withdrawn' && <KeepLink url={`${api.serverUrl}/r/${token}`} />
        }
        photos={photos.length > 0 && <PhotoTiles photos={photos} limit={photos.length} />}
        menu={
          <SendersMenu
            request={request}
            onSave={(words) => api.call('editPublicRequest', { ...words, token }).then(show)}
            onWithdraw={() => api.call('withdrawPublicRequest', { token }).then(show)}
          />
        }
        onReply={async (reply) => {
          show(await api.call('replyToPublicRequest', { ...reply, token, client_id: replyId }));
          setReplyId(newId());
        }}
        onRate={(rating) => api.call('ratePublicRequest', { ...rating, token }).then(show)}
      />
    </Screen>
  );
}

function KeepLink({ url }: { url: string }) {
  const t = useTexts('requests');
  const { files } = useDevice();
  const keep = useAction(async () => {
    if ((await files.shareLink(url)) === 'copied') toast.success(t('link.copied'));
  });
  return (
    <SummaryCard icon={Link21} title={t('link.title')} meta={t('link.message')}>
      <Text variant="small" color="accent" selectable>
        {url}
      </Text>
      <Button label={t('link.save')} compact onPress={keep.run} />
    </SummaryCard>
  );
}
