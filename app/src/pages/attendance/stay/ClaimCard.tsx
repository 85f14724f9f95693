import type { Correction, StayDetail } from '@keyround/core/attendance/records';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/detail/Fact';
import { FieldRow } from '../../../components/form/FormCard';
import { NoteSheet } from '../../../components/form/NoteSheet';
import { Text } from '../../../components/Text';
import { toast } from '../../../feedback/toast';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useSites } from '../../../services/sites';
import { useAction, useWrite } from '../../../services/useWrite';
import { TimesSheet } from '../corrections/TimesSheet';
import { changedTimes } from '../corrections/typedTimes';

type Props = { claim: Correction; stay: StayDetail };

/** A claim that waits, with a manager's three answers to it. */
export function ClaimCard({ claim, stay }: Props) {
  const t = useTexts('attendance');
  const common = useTexts('common');
  const format = useFormat();
  const zone = useSites().zoneOf(stay.site_id);
  const write = useWrite();
  const [sheet, setSheet] = useState<'change' | 'reject'>();
  const close = () => setSheet(undefined);
  const asClaimed = { in_at: claim.in_at ?? stay.in_at, out_at: claim.out_at ?? stay.out_at };
  const approve = useAction(async () => {
    await write('approveClaim', { id: claim.id });
    toast.success(t('decide.approved'));
  });

  return (
    <Card title={t('problem.claimed')}>
      <Fact label={t('record.in')} value={claim.in_at && format.when(claim.in_at, zone)} />
      <Fact label={t('record.out')} value={claim.out_at && format.when(claim.out_at, zone)} />
      <Text selectable>{claim.reason}</Text>
      {stay.may_decide ? (
        <>
          <Button
            label={t('decide.approve')}
            icon={TickCircle}
            busy={approve.busy}
            onPress={() => approve.run()}
          />
          <FieldRow>
            <Button label={t('decide.change')} variant="quiet" compact onPress={() => setSheet('change')} />
            <Button
              label={t('decide.reject')}
              variant="quiet"
              color="danger"
              compact
              onPress={() => setSheet('reject')}
            />
          </FieldRow>
        </>
      ) : (
        <Text variant="meta">{t('decide.byAnother')}</Text>
      )}
      {sheet === 'change' && (
        <TimesSheet
          title={t('decide.change')}
          submitLabel={t('decide.approveChanged')}
          stay={stay}
          offered={asClaimed}
          onSubmit={(times, reason) =>
            write('approveClaim', { id: claim.id, ...changedTimes(times, asClaimed), reason })
          }
          onClose={close}
        />
      )}
      {sheet === 'reject' && (
        <NoteSheet
          title={t('decide.rejectTitle')}
          name="reason"
          label={common('reason')}
          submitLabel={t('decide.reject')}
          destructive
          onSubmit={(reason) => write('rejectClaim', { id: claim.id, reason })}
          onClose={close}
        />
      )}
    </Card>
  );
}
