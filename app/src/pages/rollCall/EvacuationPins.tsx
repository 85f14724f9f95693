import UserTick from 'iconsax-react-nativejs/dist/esm/UserTick';
import { useTexts } from '../../i18n/useTexts';
import { useKept } from '../../outbox/useOutbox';
import { go } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { joinMeta } from '../../utils/joinMeta';
import { Pin } from '../alerts/Pin';
import { tallyOf } from './people';

/** For managers only. */
export function EvacuationPins() {
  const t = useTexts('rollCall');
  const { nameOf } = useSites();
  return useKept('getMyEvacuations').data?.evacuations.map((evacuation) => (
    <Pin
      key={evacuation.id}
      tone="danger"
      icon={UserTick}
      message={joinMeta([t('pin', { site: nameOf(evacuation.site_id) }), t('tally', tallyOf(evacuation))])}
      onPress={() => go('Evacuation', { id: evacuation.id })}
    />
  ));
}
