import type { StartedRun } from '@keyround/core/patrols/contract';
import { isBefore } from '@keyround/core/values/time';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/screen/Screen';
import { NotLoaded } from '../../../components/states/QueryState';
import { useTexts } from '../../../i18n/useTexts';
import { useKept, useOutboxItems } from '../../../outbox/useOutbox';
import { goBack, useParams } from '../../../routes/navigate';
import { ownRun } from '../../../services/patrolOverlays';
import { RunScreen } from '../RunScreen';
import { RunSummary } from '../RunSummary';
import { Suspicion } from '../Suspicion';
import { RoundUnderWay } from './RoundUnderWay';
import { StopRows } from './StopRows';

/** One's own round, from what is on the phone. */
export function WalkScreen() {
  const t = useTexts('patrols');
  const [{ id }] = useParams<'Walk'>();
  const kept = useKept('getMyPatrols');
  if (!kept.data) {
    return (
      <Screen title={t('run')}>
        <NotLoaded query={kept} />
      </Screen>
    );
  }
  const run = ownRun(kept.data, id);
  if (!run) return <RunScreen />;
  // One that the server closed can still be walked to its end, until the guard starts another.
  const goesOn =
    !run.finished_at && !kept.data.runs.some((other) => isBefore(run.started_at, other.started_at));
  return goesOn ? <RoundUnderWay kept={kept.data} run={run} /> : <RoundResult run={run} />;
}

function RoundResult({ run }: { run: StartedRun }) {
  const t = useTexts('walking');
  const common = useTexts('common');
  const isOnPhone = useOutboxItems().some(({ input, refusal }) => input.id === run.client_id && !refusal);
  return (
    <Screen title={t('result')} footer={<Button icon={TickCircle} label={common('done')} onPress={goBack} />}>
      <RunSummary run={run} />
      {isOnPhone && <Banner tone="neutral" icon={CloudCross} message={t('resultOnPhone')} />}
      <Suspicion run={run} />
      <StopRows run={run} />
    </Screen>
  );
}
