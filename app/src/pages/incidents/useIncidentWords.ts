import type { Incident, ListedIncident, Review } from '@keyround/core/incidents/contract';
import type { IncidentStatus, Severity } from '@keyround/core/incidents/rules';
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
const flags = ['received_late', 'clock_skew', 'mock_location', 'left_site'] as const;

/** How an incident reads, on every screen and on paper. */
export function useIncidentWords() {
  const t = useTexts('incidents');
  const format = useFormat();
  const { zoneOf } = useSites();
  const outbox = useOutboxItems();

  const place = (incident: ListedIncident) => joinMeta([incident.checkpoint_name, incident.location]);

  function pill({ id, status }: ListedIncident): PillProps {
    if (outbox.some((item) => item.id === id))
      return { label: t('unsent'), tone: 'warning', icon: CloudCross };
    return { label: t(`status.${status}`), tone: statusTones[status] };
  }

  return {
    place,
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
    review({ status, work_order_number }: Review) {
      if (work_order_number) return t('review.order', { number: work_order_number });
      return t(`review.${status ?? 'note'}`);
    },
  };
}
