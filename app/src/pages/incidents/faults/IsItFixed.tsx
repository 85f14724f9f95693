import type { Incident } from '@keyround/core/incidents/contract';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { SummaryCard } from '../../../components/detail/SummaryCard';
import { NoteSheet } from '../../../components/form/NoteSheet';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../domain/device';
import { toast } from '../../../feedback/toast';
import { useTexts } from '../../../i18n/useTexts';
import { useQueue } from '../../../outbox/useOutbox';
import { useAction } from '../../../services/useWrite';
import { useIncidentWords } from '../useIncidentWords';

/** A card and not a dialog: a guard who walks on leaves the question for the next one. */
export function IsItFixed({ fault, onFixed }: { fault: Incident; onFixed?: () => void }) {
  const t = useTexts('faults');
  const words = useIncidentWords();
  const queue = useQueue();
  const { vibrate } = useDevice();
  const [isExplaining, setExplaining] = useState(false);

  async function answer(fixed: boolean, note?: string) {
    await queue('verifyRepair', {
      id: fault.id,
      work_order_id: fault.work_order_id ?? undefined,
      fixed,
      note,
    });
    vibrate('success');
    toast.success(t('answered'));
  }
  const yes = useAction(() => answer(true).then(onFixed));

  return (
    <SummaryCard icon={MessageQuestion} title={t('question')} meta={[t('repaired'), words.place(fault)]}>
      <Text variant="row">{titleAndBody(fault.description).title}</Text>
      <Row align="stretch">
        <Stack fill>
          <Button variant="quiet" label={t('no')} onPress={() => setExplaining(true)} />
        </Stack>
        <Stack fill>
          <Button variant="accent" label={t('yes')} busy={yes.busy} onPress={yes.run} />
        </Stack>
      </Row>
      {isExplaining && (
        <NoteSheet
          title={t('no')}
          message={t('no.message')}
          label={t('no.label')}
          optional
          submitLabel={t('no.send')}
          onSubmit={(note) => answer(false, note)}
          onClose={() => setExplaining(false)}
        />
      )}
    </SummaryCard>
  );
}
