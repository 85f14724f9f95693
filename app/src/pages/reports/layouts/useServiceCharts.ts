import { incidentCategories, severities } from '@keyround/core/incidents/rules';
import { settledStatuses } from '@keyround/core/patrols/contract';
import type { ReportTotals } from '@keyround/core/reports/contract';
import { useTexts } from '../../../i18n/useTexts';
import type { Tone } from '../../../theme/palette';
import { severityTones } from '../../incidents/useIncidentWords';
import { statusTones } from '../../patrols/useRunWords';
import { useReportWords } from './layout';

const categoryTones = { incident: 'danger', hazard: 'warning', maintenance: 'neutral' } as const;
const starTones: Tone[] = ['danger', 'danger', 'warning', 'good', 'good'];

const shareOf = (part: number, whole: number) => (whole > 0 ? part / whole : null);

/** The service report's charts, without those that would be empty: not every site has guards, or occupants. */
export function useServiceCharts() {
  const { t, format } = useReportWords();
  const patrolTexts = useTexts('patrols');
  const incidentTexts = useTexts('incidents');

  return ({ spans, patrols, incidents, ratings }: ReportTotals<'service'>) => {
    const trends = [
      {
        title: t('coverage'),
        shares: spans.map(({ hours }) => shareOf(hours.covered_min, hours.rostered_min)),
      },
      {
        title: t('completion'),
        shares: spans.map(({ patrol_runs }) => shareOf(patrol_runs.completed, patrol_runs.due)),
      },
    ];
    const wholes: { title: string; parts: { label: string; value: number; tone: Tone }[] }[] = [
      {
        title: t('roundResults'),
        parts: settledStatuses.map((status) => ({
          label: patrolTexts(`status.${status}`),
          value: patrols.by_status[status],
          tone: statusTones[status],
        })),
      },
      {
        title: t('ratings'),
        parts: starTones
          .map((tone, index) => ({
            label: t('stars', { count: index + 1 }),
            value: ratings.by_stars[index] ?? 0,
            tone,
          }))
          .reverse(),
      },
      {
        title: t('bySeverity'),
        parts: severities.map((severity) => ({
          label: incidentTexts(`severity.${severity}`),
          value: incidents.by_severity[severity],
          tone: severityTones[severity],
        })),
      },
      {
        title: t('byCategory'),
        parts: incidentCategories.map((category) => ({
          label: t(`all.${category}`),
          value: incidents.by_category[category],
          tone: categoryTones[category],
        })),
      },
    ];
    const { extra, suspect, unverified } = patrols;
    return {
      trends: trends.filter(({ shares }) => shares.some((share) => share !== null)),
      wholes: wholes.filter(({ parts }) => parts.some(({ value }) => value > 0)),
      roundsApart:
        extra + suspect + unverified > 0 &&
        t('roundsApart', {
          extra: format.number(extra),
          suspect: format.number(suspect),
          unverified: format.number(unverified),
        }),
    };
  };
}
