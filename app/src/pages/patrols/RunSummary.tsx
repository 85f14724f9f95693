import type { Run } from '@keyround/core/patrols/contract';
import { allowedMs } from '@keyround/core/patrols/judgeRun';
import { msBetween } from '@keyround/core/values/time';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { Fact } from '../../components/detail/Fact';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useRunWords } from './useRunWords';

export function RunSummary({ run }: { run: Run }) {
  const t = useTexts('patrols');
  const format = useFormat();
  const words = useRunWords();
  const zone = useSites().zoneOf(run.site_id);
  const { started_at, ended_at } = run;
  const taken = started_at && ended_at && format.stopwatch(msBetween(started_at, ended_at));
  const allowed = format.stopwatch(allowedMs(run.route));

  return (
    <SummaryCard {...words.sign(run)} meta={[words.when(run), ...words.remarks(run)]}>
      <Text>{words.result(run)}</Text>
      {ended_at && !run.finished_at ? <Text variant="meta">{t('provisional')}</Text> : null}
      <Fact icon={User} label={t('guard')} value={run.guard_name} />
      <Fact icon={Clock} label={t('started')} value={started_at && format.when(started_at, zone)} />
      <Fact icon={Timer1} label={t('took')} value={taken && t('allowed', { taken, allowed })} />
      <Fact icon={Location} label={t('scanned')} value={words.progress(run)} />
      {run.flags.length > 0 && (
        <Row gap="small" wrap>
          {run.flags.map((flag) => (
            <Pill key={flag} label={t(`flag.${flag}`)} />
          ))}
        </Row>
      )}
    </SummaryCard>
  );
}
