import type { IncidentCategory, IncidentStatus, Severity } from '@keyround/core/incidents/rules';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Incidents: {
      q?: string;
      open?: 'true';
      not_fixed?: 'true';
      status?: IncidentStatus;
      category?: IncidentCategory;
      severity?: Severity;
      reporter_id?: string;
      from?: string;
      to?: string;
    };
    Incident: { id: string };
    ReportIncident: {
      site_id?: string;
      run_id?: string;
      checkpoint_id?: string;
      asset_id?: string;
      asset_name?: string;
    };
  }
}

export const incidentScreens = {
  Incidents: {
    path: 'incidents',
    component: later('IncidentsScreen'),
    for: 'incidents.report',
    menu: { icon: Danger, label: () => textsOf('incidents')('title') },
  },
  ReportIncident: {
    path: 'incidents/new',
    component: later('ReportIncidentScreen'),
    for: 'incidents.report',
  },
  Incident: { path: 'incidents/:id', component: later('IncidentScreen'), for: 'incidents.report' },
} satisfies Screens;
