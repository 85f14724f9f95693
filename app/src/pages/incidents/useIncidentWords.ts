import type { Incident, ListedIncident, Review } from '@keyround/core/incidents/contract';
import type { IncidentStatus, Severity } from '@keyround/core/incidents/rules';
import { faultStage, type ThreadStep } from '@keyround/core/incidents/thread';
import { msBetween } from '@keyround/core/values/time';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import ShieldCross from 'iconsax-react-nativejs/dist/esm/ShieldCross';
import type { RowContent } from '../../components/list/ListRow';
import type { PillProps } from '../../components/Pill';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useOutboxItems } from '../../outbox/useOutbox';
import { useSites } from '../../services/sites';
import type { Tone } from '../../theme/palette';
import { joinMeta } from '../../utils/joinMeta';

export const categoryIcons = { incident: ShieldCross, hazard: Danger, maintenance: Setting2 };
export const severityTones: Record<Severity, Tone> = {
  low: 'neutral',
  medium: 'accent',
  high: 'warning',
  critical: 'danger',
};
export const statusTones: Record<IncidentStatus, Tone> = {
  open: 'warning',
  in_review: 'neutral',
  closed: 'good',
};
const stageTones = { being_fixed: 'accent', to_check: 'good', not_fixed: 'danger' } as const;
const stepTones: Record<ThreadStep['kind'], Tone> = {
  reported: 'warning',
  added: 'warning',
  ordered: 'accent',
  cancelled: 'neutral',
  done: 'good',
  fixed: 'good',
  not_fixed: 'danger',
};
const flags = ['received_late', 'clock_skew', 'mock_location', 'left_site'] as const;

/** How an incident reads, on every screen and on paper. */
export function useIncidentWords() {
  const t = useTexts('incidents');
  const faults = useTexts('faults');
  const format = useFormat();
  const { zoneOf } = useSites();
  const outbox = useOutboxItems();

  const place = (incident: ListedIncident) => joinMeta([incident.checkpoint_name, incident.location]);

  function pill(incident: ListedIncident | Incident): PillProps {
    const { id, status } = incident;
    if (outbox.some((item) => item.id === id))
      return { label: t('unsent'), tone: 'warning', icon: CloudCross };
    const stage = 'thread' in incident && faultStage(incident);
    if (stage && stage !== 'reported') return { label: faults(`stage.${stage}`), tone: stageTones[stage] };
    return { label: t(`status.${status}`), tone: statusTones[status] };
  }

  const step = ({ kind, at, user_name, order_number, note }: ThreadStep) => ({
    title: faults(`step.${kind}`, { number: order_number ?? '' }),
    at,
    by: user_name ?? '',
    note,
    tone: stepTones[kind],
  });

  const review = ({ status, at, user_name, note, addition }: Review) => ({
    title: t(`review.${status ?? (addition ? 'addition' : 'note')}`),
    at,
    by: user_name,
    note,
    tone: statusTones[status ?? 'in_review'],
  });

  return {
    place,
    pill,
    step,
    row: (incident: ListedIncident): RowContent => ({
      title: titleAndBody(incident.description).title,
      icon: categoryIcons[incident.category],
      tone: severityTones[incident.severity],
      pill: pill(incident),
      meta: [
        t(`severity.${incident.severity}`),
        place(incident),
        format.when(incident.at, zoneOf(incident.site_id)),
      ],
    }),
    position: ({ lat, lng, accuracy_m }: Incident) =>
      lat === null || lng === null
        ? t('position.none')
        : joinMeta([
            `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
            accuracy_m !== null && `±${format.metres(accuracy_m)}`,
          ]),
    doubts: (incident: Incident) =>
      flags
        .filter((flag) => incident.flags.includes(flag))
        .map((flag) =>
          t(`flag.${flag}`, { when: format.dateTime(incident.received_at, zoneOf(incident.site_id)) }),
        )
        .join(' '),
    /** All that followed the report: its thread, with the managers' own steps in between. */
    sequel: ({ thread, reviews }: Incident) =>
      [
        ...thread.filter(({ kind }) => kind !== 'reported' && kind !== 'added').map(step),
        ...reviews.filter(({ work_order_number }) => !work_order_number).map(review),
      ].sort((a, b) => msBetween(b.at, a.at)),
  };
}
