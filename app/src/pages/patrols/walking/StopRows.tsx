import type { Run } from '@keyround/core/patrols/contract';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { memo } from 'react';
import { ListRow } from '../../../components/list/ListRow';
import { RoundButton } from '../../../components/RoundButton';
import { Stack } from '../../../components/Stack';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useUnsent } from '../../../outbox/useOutbox';
import { useSites } from '../../../services/sites';
import { useFaultsAt } from '../../incidents/faults/KnownFaults';
import { progressOf, type StopProgress } from '../progress';
import { breaksOrder } from '../useRunWords';

type Props = { run: Run; onSkip?: (stop: StopProgress) => void };

// The screen around it is drawn again every second, for its timer.
export const StopRows = memo(function StopRows({ run, onSkip }: Props) {
  return (
    <Stack>
      {progressOf(run).map((stop) => (
        <StopRow key={stop.id} run={run} stop={stop} onSkip={onSkip} />
      ))}
    </Stack>
  );
});

function StopRow({ run, stop, onSkip }: Props & { stop: StopProgress }) {
  const { name, instruction, scan, skip } = stop;
  const t = useTexts('patrols');
  const walking = useTexts('walking');
  const faults = useTexts('faults');
  const format = useFormat();
  const zone = useSites().zoneOf(run.site_id);
  const onPhone = useUnsent((scan ?? skip)?.id) && walking('onPhone');
  const count = useFaultsAt(stop.id).length;

  if (scan) {
    const outOfOrder = breaksOrder(run, scan) && t('outOfOrder');
    const meta = [format.time(scan.at, zone), t(`method.${scan.method}`), scan.lat === null && t('noGps')];
    return (
      <ListRow
        title={name}
        icon={TickCircle}
        tone={outOfOrder ? 'warning' : 'good'}
        meta={[...meta, outOfOrder, onPhone]}
      />
    );
  }
  if (skip) {
    return (
      <ListRow
        title={name}
        icon={CloseCircle}
        tone="danger"
        meta={[t('unreachable'), skip.reason, onPhone]}
      />
    );
  }
  if (!onSkip) return <ListRow title={name} icon={CloseCircle} tone="danger" meta={t('notScanned')} />;
  return (
    <ListRow
      title={name}
      icon={Location}
      tone="neutral"
      meta={instruction}
      pill={count > 0 && { label: faults('knownCount', { count }), tone: 'warning' }}
      trailing={
        <RoundButton
          icon={Slash}
          variant="bare"
          label={walking('skip.title', { name })}
          onPress={() => onSkip(stop)}
        />
      }
    />
  );
}
