import AddCircle from 'iconsax-react-nativejs/dist/esm/AddCircle';
import Like1 from 'iconsax-react-nativejs/dist/esm/Like1';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import Star1 from 'iconsax-react-nativejs/dist/esm/Star1';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/screen/Screen';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { useRequestWords } from './useRequestWords';

/** The occupant's home. */
export function OwnRequestsScreen() {
  const t = useTexts('requests');
  const format = useFormat();
  const words = useRequestWords();
  const { active, current, chosen, nameOf, zoneOf } = useSites();
  const requests = usePages('listRequests', {});

  return (
    <Screen
      home
      title={format.greeting(zoneOf(current?.id))}
      subtitle={chosen?.name}
      scroll={false}
      width="readable"
    >
      <PagedList
        query={requests}
        header={
          <SummaryCard tile icon={MessageQuestion} title={t('home.title')} meta={t('home.prompt')}>
            <Button label={t('new')} icon={AddCircle} variant="accent" onPress={() => go('NewRequest')} />
          </SummaryCard>
        }
        groupOf={() => t('yours')}
        row={(request) => ({
          ...words.row(request),
          meta: [
            request.location,
            active.length > 1 && nameOf(request.site_id),
            format.dayOf(request.created_at, zoneOf(request.site_id)),
            request.rating !== null && t('rated', { rating: request.rating }),
          ],
          ...(request.status === 'resolved' &&
            request.rating === null && { pill: { label: t('rateIt'), tone: 'good', icon: Star1 } }),
        })}
        onOpen={({ id }) => go('Request', { id })}
        empty={{ icon: Like1, tone: 'good', title: t('home.empty.title'), message: t('home.empty.message') }}
      />
    </Screen>
  );
}
