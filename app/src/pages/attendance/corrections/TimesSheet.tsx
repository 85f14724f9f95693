import type { Times } from '@keyround/core/attendance/ledger';
import type { Stay } from '@keyround/core/attendance/records';
import type { Instant } from '@keyround/core/values/time';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { useSites } from '../../../services/sites';
import { TimesFields } from './TimesFields';
import { fromTyped, toTyped, typedTimes } from './typedTimes';

type Props = {
  title: string;
  submitLabel?: string;
  stay: Stay;
  offered: Times & { in_at: Instant };
  onSubmit: (times: ReturnType<typeof fromTyped>, reason: string) => Promise<unknown>;
  onClose: () => void;
};

/** Lets a manager set a stay's times, with a reason. */
export function TimesSheet({ stay, offered, onSubmit, ...sheet }: Props) {
  const zone = useSites().zoneOf(stay.site_id);
  const form = useSubmitForm({
    schema: typedTimes,
    defaults: toTyped(offered, zone),
    async onSubmit(typed) {
      await onSubmit(fromTyped(typed, zone, offered), typed.reason);
      sheet.onClose();
    },
  });
  return (
    <FormSheet {...sheet} form={form}>
      <TimesFields form={form} mayBeOpen={!stay.out_at} />
    </FormSheet>
  );
}
