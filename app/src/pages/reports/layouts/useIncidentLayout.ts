import { incidentCategories } from '@keyround/core/incidents/rules';
import type { ReportRow } from '@keyround/core/reports/contract';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { joinMeta } from '../../../utils/joinMeta';
import { categoryIcons, severityTones, statusTones } from '../../incidents/useIncidentWords';
import { useReportWords, type ReportLayout } from './layout';

type Incident = ReportRow<'incidents'>;

export function useIncidentLayout(): ReportLayout<'incidents'> {
  const { t, common, format, dateTime, site, siteColumn, count } = useReportWords();
  const incidents = useTexts('incidents');
  const when = (incident: Incident) => dateTime(incident, incident.at);
  const status = (incident: Incident) => incidents(`status.${incident.status}`);
  const severity = (incident: Incident) => incidents(`severity.${incident.severity}`);
  const place = (incident: Incident) =>
    joinMeta([incident.checkpoint_name, incident.location, incident.asset_name]);

  return {
    figures: ({ rows, by_category, by_severity, by_status: { open, in_review } }) => [
      count(t('incidentsReported'), rows),
      count(t('serious'), by_severity.high + by_severity.critical),
      count(
        t('stillOpen'),
        open + in_review,
        in_review > 0 && t('inReview', { total: format.number(in_review) }),
      ),
      ...incidentCategories.map((category) => count(t(`all.${category}`), by_category[category])),
    ],
    columns: [
      { label: common('description'), cell: (incident) => incident.description, flex: 3.6 },
      { label: t('when'), sortKey: 'time', cell: when, flex: 1.6 },
      ...siteColumn,
      { label: incidents('location'), cell: place, flex: 1.4, paperOnly: true },
      { label: t('category'), cell: ({ category }) => incidents(`category.${category}`), flex: 1.3 },
      { label: t('severity'), sortKey: 'severity', cell: severity, flex: 1 },
      { label: t('reporter'), sortKey: 'reporter', cell: (incident) => incident.reporter_name, flex: 1.6 },
      { label: common('status'), cell: status, flex: 1, paperOnly: true },
    ],
    card: (incident) => ({
      title: incident.description,
      icon: categoryIcons[incident.category],
      tone: severityTones[incident.severity],
      pill: { label: status(incident), tone: statusTones[incident.status] },
      meta: [when(incident), severity(incident), incident.reporter_name, site(incident)],
    }),
    open: ({ id }) => go('Incident', { id }),
  };
}
