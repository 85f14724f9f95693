import type { StartedRun } from '@keyround/core/patrols/contract';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Scan from 'iconsax-react-nativejs/dist/esm/Scan';
import { Button } from '../../../components/Button';
import { SummaryCard } from '../../../components/detail/SummaryCard';
import { Section } from '../../../components/Section';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { progressOf } from '../progress';
import { useRunWords } from '../useRunWords';
import { ProgressRail } from './ProgressRail';

export function ResumeCard({ run }: { run: StartedRun }) {
  const t = useTexts('walking');
  const words = useRunWords();
  return (
    <Section title={t('underWay')}>
      <SummaryCard title={run.route_name} icon={Routing} meta={[words.time(run), words.progress(run)]} tile>
        <ProgressRail stops={progressOf(run)} />
        <Button
          variant="accent"
          icon={Scan}
          label={t('resume')}
          onPress={() => go('Walk', { id: run.client_id, camera: 'open' })}
        />
      </SummaryCard>
    </Section>
  );
}
