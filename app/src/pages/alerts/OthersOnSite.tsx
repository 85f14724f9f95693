import type { Alert } from '@keyround/core/alerts/contract';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import { useState } from 'react';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { ListRow } from '../../components/list/ListRow';
import { useTexts } from '../../i18n/useTexts';
import { useRead } from '../../services/useRead';
import { useMe } from '../../session/useSession';
import { PersonCard } from '../rollCall/PersonCard';
import { useRollWords } from '../rollCall/useRollWords';

const MAX_LISTED_UNASKED = 2;

/** The job that the sender was on, and who is near enough to help. */
export function OthersOnSite({ alert: { site_id, user_id } }: { alert: Alert }) {
  const t = useTexts('alerts');
  const rollCall = useTexts('rollCall');
  const me = useMe();
  const words = useRollWords(site_id);
  const [isAsked, setIsAsked] = useState<boolean>();
  const people = useRead('listOnSite', site_id ? { id: site_id } : null).data?.items;
  if (!people) return null;
  const sender = people.find((person) => person.user_id === user_id);
  const others = people.filter((person) => person !== sender && person.user_id !== me.id);
  const isListed = isAsked ?? others.length <= MAX_LISTED_UNASKED;
  return (
    <>
      {sender?.last_seen?.kind === 'job' && (
        <SummaryCard icon={Setting2} title={rollCall('lastSeen')} meta={words.lastSeen(sender)} />
      )}
      {others.length === 0 ? (
        <ListRow icon={People} tone="neutral" title={t('nobodyOnSite')} />
      ) : (
        <ListRow
          icon={People}
          title={t('othersOnSite', { count: others.length })}
          meta={!isListed && others.map(({ name }) => name).join(', ')}
          onPress={() => setIsAsked(!isListed)}
        />
      )}
      {isListed && others.map((person) => <PersonCard key={person.user_id} person={person} />)}
    </>
  );
}
