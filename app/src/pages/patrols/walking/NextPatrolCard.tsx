import { SECOND_MS } from '@keyround/core/values/time';
import { Section } from '../../../components/Section';
import { useNow } from '../../../hooks/useNow';
import { useTexts } from '../../../i18n/useTexts';
import { useKept } from '../../../outbox/useOutbox';
import { nextPatrols } from './nextPatrols';
import { ResumeCard } from './ResumeCard';
import { StartCard } from './StartCard';

/** For a guard's Today: the round under way, or else the next one. */
export function NextPatrolCard() {
  const t = useTexts('walking');
  const now = useNow(5 * SECOND_MS);
  const { data } = useKept('getMyPatrols');
  const underWay = data?.runs.find((run) => !run.ended_at);
  if (underWay) return <ResumeCard run={underWay} />;
  const [next] = nextPatrols(data?.routes ?? [], now);
  if (!next) return null;
  return (
    <Section title={t('nextPatrol')}>
      <StartCard patrol={next} now={now} />
    </Section>
  );
}
