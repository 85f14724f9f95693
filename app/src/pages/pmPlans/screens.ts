import type { PlanSort } from '@keyround/core/pmPlans/contract';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { CopyPlanScreen, NewPlanScreen, PlanEditorScreen } from './PlanEditorScreen';
import { PlansScreen } from './PlansScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    PmPlans: { q?: string; week?: string; active?: 'false'; sort?: PlanSort; direction?: 'asc' | 'desc' };
    NewPmPlan: undefined;
    PmPlan: { id: string };
    CopyPmPlan: { id: string };
  }
}

export const pmPlanScreens = {
  PmPlans: {
    path: 'plans',
    component: PlansScreen,
    for: 'pm_plans.manage',
    menu: { icon: Repeat, label: () => textsOf('pmPlans')('title') },
  },
  NewPmPlan: { path: 'plans/new', component: NewPlanScreen, for: 'pm_plans.manage' },
  PmPlan: { path: 'plans/:id', component: PlanEditorScreen, for: 'pm_plans.manage' },
  CopyPmPlan: { path: 'plans/:id/copy', component: CopyPlanScreen, for: 'pm_plans.manage' },
} satisfies Screens;
