import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    PmPlans: { q?: string; week?: string; active?: 'false'; archived?: 'true' };
    NewPmPlan: undefined;
    PmPlan: { id: string };
    CopyPmPlan: { id: string };
  }
}

export const pmPlanScreens = {
  PmPlans: {
    path: 'plans',
    component: later('PlansScreen'),
    for: 'pm_plans.manage',
    menu: { icon: Repeat, label: () => textsOf('shell')('menu.pmPlans') },
  },
  NewPmPlan: { path: 'plans/new', component: later('NewPlanScreen'), for: 'pm_plans.manage' },
  PmPlan: { path: 'plans/:id', component: later('PlanEditorScreen'), for: 'pm_plans.manage' },
  CopyPmPlan: { path: 'plans/:id/copy', component: later('CopyPlanScreen'), for: 'pm_plans.manage' },
} satisfies Screens;
