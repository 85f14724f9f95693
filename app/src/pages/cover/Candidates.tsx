import type { Candidate, GapDetail } from '@keyround/core/cover/contract';
import { MINUTE_MS } from '@keyround/core/values/time';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import { useState } from 'react';
import { ListRow } from '../../components/list/ListRow';
import { LoadMore } from '../../components/list/LoadMore';
import { SearchBox } from '../../components/list/SearchBox';
import { Section } from '../../components/Section';
import { QueryState } from '../../components/states/QueryState';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { usePages } from '../../services/useRead';
import { CoverSheet } from './CoverSheet';

const SHOWN_AT_ONCE = 8;

export function Candidates({ gap }: { gap: GapDetail }) {
  const t = useTexts('cover');
  const common = useTexts('common');
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Candidate>();
  const query = usePages('listCoverCandidates', { id: gap.id, q: typed || undefined, limit: SHOWN_AT_ONCE });
  const areMany = typed !== '' || (query.data?.length ?? 0) >= SHOWN_AT_ONCE;
  const vacancy = typed
    ? { title: common('noMatch.title') }
    : { title: t('candidates.none'), meta: t('candidates.none.message') };
  const weekOf = ({ week_min }: Candidate) =>
    week_min > 0 ? t('thatWeek', { hours: format.duration(week_min * MINUTE_MS) }) : t('freeWeek');

  return (
    <Section title={t('candidates')}>
      {areMany && <SearchBox placeholder={t('candidates.search')} value={typed} onChange={setTyped} />}
      <QueryState query={query}>
        {(people) =>
          people.map((person) => (
            <ListRow
              key={person.id}
              avatar={person.name}
              title={person.name}
              meta={[weekOf(person), !person.belongs && t('otherSite')]}
              pill={person.on_site && { label: t('onSite'), tone: 'good' }}
              onPress={() => setChosen(person)}
            />
          ))
        }
      </QueryState>
      {query.data?.length === 0 && <ListRow icon={UserRemove} tone="neutral" {...vacancy} />}
      <LoadMore query={query} />
      {chosen && <CoverSheet gap={gap} person={chosen} onClose={() => setChosen(undefined)} />}
    </Section>
  );
}
