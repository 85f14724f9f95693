import { MAX_PAGE_ITEMS } from '@keyround/core/api/inputs';
import { ShortList } from '../../components/list/ShortList';
import { Section } from '../../components/Section';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { usePages } from '../../services/useRead';
import { useIncidentWords } from './useIncidentWords';

/** What was reported during one patrol. */
export function RunIncidents({ runId }: { runId: string }) {
  const t = useTexts('incidents');
  const { row } = useIncidentWords();
  const { data } = usePages('listIncidents', { run_id: runId, limit: MAX_PAGE_ITEMS });
  if (!data?.length) return null;
  return (
    <Section title={t('title')}>
      <ShortList items={data} row={row} onOpen={({ id }) => go('Incident', { id })} />
    </Section>
  );
}
