import type { Evacuation } from '@keyround/core/rollCall/records';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { NoteSheet } from '../../components/form/NoteSheet';
import { Screen } from '../../components/screen/Screen';
import { QueryState } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { useKept } from '../../outbox/useOutbox';
import { useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { useAction, useWrite } from '../../services/useWrite';
import { useNewsSeen } from '../inbox/useNewsSeen';
import { tallyOf } from './people';
import { Roll } from './Roll';
import { TallyCard } from './TallyCard';
import { useEvacuationPdf } from './useEvacuationPdf';

type Props = { evacuation: Evacuation };

/** A copy from its first moments would show everyone as missing when it ends. */
const UNCACHED = { persister: undefined, gcTime: 0 };

export function EvacuationScreen() {
  const t = useTexts('rollCall');
  const [{ id }] = useParams<'Evacuation'>();
  useNewsSeen(id);
  const kept = useKept('getMyEvacuations');
  const underWay = kept.data?.evacuations.find((each) => each.id === id);
  const stored = useRead('getEvacuation', underWay ? null : { id }, UNCACHED);
  const query = underWay ? { ...kept, data: underWay } : stored;
  const { data } = query;
  const Action = data?.ended_at ? ExportButton : EndButton;
  return (
    <Screen
      title={t('evacuation')}
      subtitle={useSites().nameOf(data?.site_id)}
      onRefresh={query.refetch}
      footer={data && <Action evacuation={data} />}
    >
      <QueryState query={query}>
        {(evacuation) => (
          <>
            <TallyCard evacuation={evacuation} />
            <Roll evacuation={evacuation} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

/** With anyone missing, the result needs an explanation. */
function EndButton({ evacuation }: Props) {
  const t = useTexts('rollCall');
  const write = useWrite();
  const [isAsking, setIsAsking] = useState(false);
  const { missing } = tallyOf(evacuation);
  return (
    <>
      <Button
        label={t('end')}
        icon={TickCircle}
        variant={missing > 0 ? 'quiet' : 'main'}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <NoteSheet
          title={missing > 0 ? t('missing', { count: missing }) : t('end')}
          message={t('end.message')}
          label={t('end.note')}
          optional={missing === 0}
          destructive={missing > 0}
          submitLabel={t('end.confirm')}
          onSubmit={(note) => write('endEvacuation', { id: evacuation.id, note })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function ExportButton({ evacuation }: Props) {
  const t = useTexts('rollCall');
  const { run, busy } = useAction(useEvacuationPdf(evacuation));
  return <Button label={t('pdf')} icon={DocumentDownload} variant="quiet" busy={busy} onPress={run} />;
}
