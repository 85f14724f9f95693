import { OTHER_CATEGORY } from '@keyround/core/requests/categories';
import type { FollowedRequest } from '@keyround/core/requests/records';
import type { ReactNode } from 'react';
import { SummaryCard } from '../../../components/detail/SummaryCard';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/useTexts';
import { useRequestWords } from '../useRequestWords';
import { Conversation, type OnReply } from './Conversation';
import { ProgressCard } from './ProgressCard';
import { OwnRating, type OnRate } from './Rating';

type Props = {
  request: FollowedRequest;
  timeZone: string;
  /** Stands under the progress. */
  notice: ReactNode;
  photos: ReactNode;
  /** Stands under the request's own words. */
  menu: ReactNode;
  onReply: OnReply;
  onRate: OnRate;
};

/** A request as its sender follows it, with an account or by the private link. */
export function Following({ request, timeZone, notice, photos, menu, onReply, onRate }: Props) {
  const t = useTexts('requests');
  const { icon, label } = useRequestWords().category(request.category);
  return (
    <>
      <ProgressCard request={request} />
      {request.status === 'resolved' && <OwnRating request={request} onRate={onRate} />}
      {notice}
      <SummaryCard
        icon={icon}
        title={request.location}
        meta={request.category !== OTHER_CATEGORY && label}
        pill={request.urgent && { label: t('urgent'), tone: 'danger' }}
      >
        <Text selectable>{request.description}</Text>
        {photos}
      </SummaryCard>
      {menu}
      <Conversation steps={request.steps} timeZone={timeZone} reader="sender" onReply={onReply} />
    </>
  );
}
