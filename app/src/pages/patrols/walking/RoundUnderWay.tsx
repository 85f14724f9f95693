import type { Stop } from '@keyround/core/patrolRoutes/contract';
import type { MyPatrols, StartedRun } from '@keyround/core/patrols/contract';
import { allowedMs } from '@keyround/core/patrols/judgeRun';
import { MINUTE_MS, msBetween, SECOND_MS } from '@keyround/core/values/time';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { useDeferredValue, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/screen/Screen';
import { useDevice } from '../../../domain/device';
import { confirm } from '../../../feedback/confirm';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useQueue } from '../../../outbox/useOutbox';
import { useAction } from '../../../services/useWrite';
import { FaultsAtCheckpoint } from '../../incidents/faults/KnownFaults';
import { ReportFromRound } from '../../incidents/ReportFromRound';
import { progressOf } from '../progress';
import { useRunWords } from '../useRunWords';
import { ProgressRail } from './ProgressRail';
import { ScanCard } from './ScanCard';
import { SkipSheet } from './SkipSheet';
import { StopRows } from './StopRows';

export function RoundUnderWay({ kept, run }: { kept: MyPatrols; run: StartedRun }) {
  const t = useTexts('walking');
  const common = useTexts('common');
  const format = useFormat();
  const words = useRunWords();
  const queue = useQueue();
  const { vibrate } = useDevice();
  const elapsedMs = msBetween(run.started_at, useNow(SECOND_MS));
  const [skipping, setSkipping] = useState<Stop>();
  const stops = progressOf(run);
  // A scan's tick doesn't wait for the list under it.
  const listed = useDeferredValue(run);

  const finish = useAction(async () => {
    const gaps = stops.filter(({ scan }) => !scan);
    const question = {
      title: t('gaps.title', { count: gaps.length }),
      message: t('gaps.message', { names: gaps.map(({ name }) => name).join(', ') }),
      confirmLabel: t('gaps.confirm'),
      cancelLabel: t('gaps.cancel'),
      destructive: true,
    };
    if (gaps.length > 0 && !(await confirm(question))) return;
    await queue('finishRun', { id: run.client_id });
    vibrate('success');
  });

  const timer = common('partOfWhole', {
    part: format.stopwatch(elapsedMs),
    whole: format.stopwatch(run.route.expected_min * MINUTE_MS),
  });

  return (
    <Screen
      title={run.route_name}
      subtitle={[words.progress(run), timer]}
      footer={<Button icon={Flag} label={t('finish')} busy={finish.busy} onPress={finish.run} />}
    >
      <ProgressRail stops={stops} />
      <FaultsAtCheckpoint id={run.scans.at(-1)?.checkpoint_id} />
      <ScanCard kept={kept} run={run} paused={skipping !== undefined} onSkip={setSkipping} />
      {elapsedMs > allowedMs(run.route) && <Banner icon={Timer1} message={t('overTime')} />}
      <ReportFromRound run={run} />
      <StopRows run={listed} onSkip={setSkipping} />
      {skipping && <SkipSheet runId={run.client_id} stop={skipping} onClose={() => setSkipping(undefined)} />}
    </Screen>
  );
}
