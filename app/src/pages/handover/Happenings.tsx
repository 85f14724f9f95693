import type { Happening } from '@keyround/core/handover/contract';
import Alarm from 'iconsax-react-nativejs/dist/esm/Alarm';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import ClipboardTick from 'iconsax-react-nativejs/dist/esm/ClipboardTick';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import { ListRow } from '../../components/list/ListRow';
import { Section } from '../../components/Section';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useKept } from '../../outbox/useOutbox';
import { go } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useIncidentWords } from '../incidents/useIncidentWords';

type Props = { happenings: Happening[] };

const looks = {
  sos: { icon: Alarm, tone: 'danger', opens: 'Alert' },
  reported: { icon: Danger, tone: 'warning', opens: 'Incident' },
  repaired: { icon: Setting2, tone: 'good', opens: 'Incident' },
  round_missed: { icon: Routing, tone: 'danger', opens: 'PatrolRun' },
  round_incomplete: { icon: Routing, tone: 'warning', opens: 'PatrolRun' },
  order_assigned: { icon: ClipboardText, tone: 'accent', opens: 'WorkOrder' },
  order_done: { icon: ClipboardTick, tone: 'good', opens: 'WorkOrder' },
  asset_serviced: { icon: ClipboardTick, tone: 'good', opens: 'Asset' },
} as const;

export function HappeningRows({ happenings }: Props) {
  const t = useTexts('handover');
  const format = useFormat();
  const { zoneOf } = useSites();
  const { pill } = useIncidentWords();
  const incidents = useKept('getMyIncidents').data?.items;
  return happenings.map(({ kind, id, site_id, title, at }, index) => {
    const { opens, ...look } = looks[kind];
    const incident = incidents?.find((each) => each.id === id);
    return (
      <ListRow
        key={index}
        {...look}
        title={title}
        pill={incident && pill(incident)}
        meta={[t(`happening.${kind}`), format.when(at, zoneOf(site_id))]}
        onPress={() => go(opens, { id })}
      />
    );
  });
}

export function Happenings({ happenings }: Props) {
  const t = useTexts('handover');
  if (happenings.length === 0) return null;
  return (
    <Section title={t('happened')}>
      <HappeningRows happenings={happenings} />
    </Section>
  );
}
