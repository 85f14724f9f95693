import type { Incident } from '@keyround/core/incidents/contract';
import { faultStage } from '@keyround/core/incidents/thread';
import { memo } from 'react';
import { ShortList } from '../../../components/list/ShortList';
import { Stack } from '../../../components/Stack';
import { TitleRow } from '../../../components/TitleRow';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useKept } from '../../../outbox/useOutbox';
import { go } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { useIncidentWords } from '../useIncidentWords';
import { IsItFixed } from './IsItFixed';

/** The open hazards and faults at a checkpoint, from what is kept on the device. */
export function useFaultsAt(checkpointId: string | null | undefined) {
  const kept = useKept('getMyIncidents').data?.items ?? [];
  return checkpointId ? kept.filter((each) => each.checkpoint_id === checkpointId && faultStage(each)) : [];
}

export function KnownFaults({ faults }: { faults: Incident[] }) {
  const t = useTexts('faults');
  const format = useFormat();
  const { row } = useIncidentWords();
  const { zoneOf } = useSites();
  const [first] = faults;
  if (!first) return null;
  return (
    <Stack gap="small">
      <TitleRow title={t('known', { place: first.checkpoint_name ?? '' })} variant="label" />
      <ShortList
        items={faults}
        row={(fault) => ({
          ...row(fault),
          meta: [format.when(fault.at, zoneOf(fault.site_id)), fault.reporter_name],
        })}
        onOpen={({ id }) => go('Incident', { id })}
      />
    </Stack>
  );
}

// A round's screen is drawn again every second, for its timer.
export const FaultsAtCheckpoint = memo(function FaultsAtCheckpoint({ id }: { id: string | undefined }) {
  const faults = useFaultsAt(id);
  const toCheck = faults.filter((fault) => faultStage(fault) === 'to_check');
  return (
    <>
      {toCheck.map((fault) => (
        <IsItFixed key={fault.id} fault={fault} />
      ))}
      <KnownFaults faults={faults.filter((fault) => !toCheck.includes(fault))} />
    </>
  );
});
