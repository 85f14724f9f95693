import { requestSorts } from '@keyround/core/requests/contract';
import type { ListedRequest } from '@keyround/core/requests/records';
import { MINUTE_MS } from '@keyround/core/values/time';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import type { Column } from '../../../components/list/declaration';
import { PagedList } from '../../../components/list/PagedList';
import { RoundButton } from '../../../components/RoundButton';
import { Screen } from '../../../components/screen/Screen';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { go, useParams } from '../../../routes/navigate';
import { useSort } from '../../../routes/useSort';
import { useSites } from '../../../services/sites';
import { usePages, useRead } from '../../../services/useRead';
import { useCan } from '../../../session/useSession';
import { useIsWide } from '../../../theme/useIsWide';
import { joinMeta } from '../../../utils/joinMeta';
import { Stars } from '../following/Rating';
import { useRequestWords } from '../useRequestWords';
import { ConvertSheet } from './ConvertSheet';
import { TriageFilters } from './TriageFilters';

type SortKey = (typeof requestSorts)[number];

export function TriageScreen() {
  const t = useTexts('requests');
  const format = useFormat();
  const words = useRequestWords();
  const now = useNow(MINUTE_MS);
  const { chosen, nameOf } = useSites();
  const isWide = useIsWide();
  const setsUp = useCan('organization.manage');
  const [{ status = 'submitted', ...filters }, setFilters] = useParams<'Requests'>();
  const isQueue = status === 'submitted';
  const counts = useRead('countRequests', { site_id: chosen?.id }).data;
  const { order, sortable } = useSort<SortKey>([isQueue ? 'triage' : 'newest', ...requestSorts]);
  const requests = usePages('listRequests', {
    ...filters,
    site_id: chosen?.id,
    status: status === 'all' ? undefined : status,
    ...order,
  });
  const anyEver = useRead(
    'listRequests',
    requests.data?.length === 0 ? { site_id: chosen?.id, limit: 1 } : null,
  );
  const [converting, setConverting] = useState<ListedRequest | null>(null);

  const enter = { label: t('enter'), onPress: () => go('NewRequest') };
  const place = (request: ListedRequest) => joinMeta([request.location, !chosen && nameOf(request.site_id)]);
  const age = (request: ListedRequest) => format.ago(request.created_at, now);
  const lastColumn: Column<ListedRequest, SortKey> = isQueue
    ? {
        label: t('similar'),
        cell: ({ similar }) => joinMeta(similar.map((other) => other.description)),
        flex: 1.8,
      }
    : {
        label: t('rating'),
        sortKey: 'rating',
        cell: ({ rating }) => rating !== null && <Stars rating={rating} size={16} />,
      };

  function row(request: ListedRequest) {
    const { similar, rating, urgent } = request;
    const content = {
      ...words.row(request),
      meta: [
        age(request),
        similar.length > 0 && t('similar.count', { count: similar.length }),
        rating !== null && t('rated', { rating }),
        place(request),
      ],
    };
    if (request.status !== 'submitted') return content;
    const tone = urgent ? ('danger' as const) : ('accent' as const);
    return {
      ...content,
      tone,
      pill: (urgent || isWide || !isQueue) && { label: t(urgent ? 'urgent' : 'waiting'), tone },
      trailing: (
        <Button
          label={t('accept')}
          aria-label={`${t('accept')}: ${content.title}`}
          variant="link"
          onPress={() => setConverting(request)}
        />
      ),
    };
  }

  return (
    <Screen
      title={t('title')}
      subtitle={
        counts && [
          t('count.waiting', { count: counts.submitted }),
          counts.urgent > 0 && t('count.urgent', { count: counts.urgent }),
        ]
      }
      scroll={false}
      actions={
        <>
          {setsUp && isWide && (
            <RoundButton icon={Setting2} label={t('settings')} onPress={() => go('RequestSettings')} />
          )}
          <RoundButton {...enter} icon={Add} variant="accent" />
        </>
      }
    >
      <PagedList
        query={requests}
        header={<TriageFilters counts={counts} />}
        row={row}
        {...sortable}
        statusSortKey={isQueue ? 'triage' : 'status'}
        columns={[
          { label: t('request'), cell: (request) => words.row(request).title, flex: 2.6 },
          { label: t('place'), sortKey: 'place', cell: place, flex: 1.4 },
          {
            label: t('from'),
            cell: (request) => request.contact_name || t(`channel.${request.channel}`),
            flex: 1.2,
          },
          { label: t('age'), sortKey: 'newest', cell: age, flex: 0.9 },
          lastColumn,
        ]}
        onOpen={({ id }) => go('Request', { id })}
        filtered={Object.values(filters).some(Boolean)}
        onClearFilters={() =>
          setFilters({ q: undefined, category: undefined, from: undefined, to: undefined })
        }
        empty={{
          icon: isQueue ? TickCircle : MessageQuestion,
          tone: isQueue ? 'good' : 'accent',
          title: t(isQueue ? 'empty.queue' : 'empty.title'),
          message: t('empty.message'),
          action: anyEver.data?.items.length === 0 ? { ...enter, label: t('empty.action') } : enter,
        }}
      />
      {converting && <ConvertSheet request={converting} onClose={() => setConverting(null)} />}
    </Screen>
  );
}
