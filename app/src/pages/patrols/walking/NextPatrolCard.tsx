import { SECOND_MS } from '@keyround/core/values/time';
import { Section } from '../../../components/Section';
import { useNow } from '../../../hooks/useNow';
import { useTexts } from '../../../i18n/useTexts';
import { useKept } from '../../../outbox/useOutbox';
import { useOpenStay } from '../../../services/attendance';
import { nextPatrols } from './nextPatrols';
import { ResumeCard } from './ResumeCard';
import { StartCard } from './StartCard';

/** For a guard's Today: the round under way, or else the next one where they are checked in. */
export function NextPatrolCard() {
  const t = useTexts('walking');
  const now = useNow(5 * SECOND_MS);
  const { data } = useKept('getMyPatrols');
  const stay = useOpenStay();
  const underWay = data?.runs.find((run) => !run.ended_at);
  if (underWay) return <ResumeCard run={underWay} />;
  const routesHere = data?.routes.filter((route) => !stay || route.site_id === stay.site_id);
  const [next] = nextPatrols(routesHere ?? [], now);
  if (!next) return null;
  return (
    <Section title={t('nextPatrol')}>
      <StartCard patrol={next} now={now} />
    </Section>
  );
}
