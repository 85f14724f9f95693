import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Checkpoints: { q?: string; archived?: 'true' };
    NewCheckpoint: { site_id?: string };
    Checkpoint: { id: string };
    CheckpointEditor: { id: string };
  }
}

export const checkpointScreens = {
  Checkpoints: { path: 'routes/checkpoints', component: later('CheckpointsScreen'), for: 'routes.read' },
  NewCheckpoint: {
    path: 'routes/checkpoints/new',
    component: later('NewCheckpointScreen'),
    for: 'routes.manage',
  },
  Checkpoint: { path: 'routes/checkpoints/:id', component: later('CheckpointScreen'), for: 'routes.read' },
  CheckpointEditor: {
    path: 'routes/checkpoints/:id/edit',
    component: later('CheckpointEditorScreen'),
    for: 'routes.manage',
  },
} satisfies Screens;
