import type { Screens } from '../../routes/screen';
import { CheckpointEditorScreen, NewCheckpointScreen } from './CheckpointEditorScreen';
import { CheckpointScreen } from './CheckpointScreen';
import { CheckpointsScreen } from './CheckpointsScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Checkpoints: { q?: string; archived?: 'true' };
    NewCheckpoint: { site_id?: string };
    Checkpoint: { id: string };
    CheckpointEditor: { id: string };
  }
}

export const checkpointScreens = {
  Checkpoints: { path: 'routes/checkpoints', component: CheckpointsScreen, for: 'routes.read' },
  NewCheckpoint: { path: 'routes/checkpoints/new', component: NewCheckpointScreen, for: 'routes.manage' },
  Checkpoint: { path: 'routes/checkpoints/:id', component: CheckpointScreen, for: 'routes.read' },
  CheckpointEditor: {
    path: 'routes/checkpoints/:id/edit',
    component: CheckpointEditorScreen,
    for: 'routes.manage',
  },
} satisfies Screens;
