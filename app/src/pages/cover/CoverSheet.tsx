import { coverInput, type Candidate, type GapDetail } from '@keyround/core/cover/contract';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TimeField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import { SwitchField } from '../../components/form/SwitchField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { useDevice } from '../../domain/device';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useWrite } from '../../services/useWrite';
import { joinMeta } from '../../utils/joinMeta';
import { wallClock } from '../../utils/wallClock';
import { useTelephone } from '../alerts/useTelephone';
import { suggestedStart } from './suggestedStart';
import { useGapWords } from './useGapWords';

type Props = { gap: GapDetail; person: Candidate; onClose: () => void };

export function CoverSheet({ gap, person, onClose }: Props) {
  const t = useTexts('cover');
  const words = useGapWords();
  const write = useWrite();
  const { clock } = useDevice();
  const { call } = useTelephone();
  const { nameOf, zoneOf } = useSites();
  const { name, phone } = person;
  const start = wallClock(suggestedStart(gap, clock.now(), person.on_site), zoneOf(gap.site_id));
  const form = useSubmitForm({
    schema: coverInput,
    defaults: { user_id: person.id, start_time: start.time, move_orders: true },
    async onSubmit(values) {
      await write('coverShift', { ...values, id: gap.id });
      toast.success(t('fill.done', { name }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('fill.title', { name })}
      message={joinMeta([gap.shift_name, words.when(gap)])}
      submitLabel={t('fill.submit')}
      onClose={onClose}
    >
      {phone !== '' && (
        <Button
          label={t('call', { phone })}
          icon={Call}
          variant="quiet"
          compact
          onPress={() => call(phone)}
        />
      )}
      <TimeField form={form} name="start_time" label={t('fill.from')} hint={t('fill.from.hint')} />
      {gap.orders.length > 0 && (
        <SwitchField form={form} name="move_orders" label={t('fill.orders', { count: gap.orders.length })} />
      )}
      {!person.belongs && (
        <Banner tone="accent" message={t('fill.joins', { name, site: nameOf(gap.site_id) })} />
      )}
    </FormSheet>
  );
}
