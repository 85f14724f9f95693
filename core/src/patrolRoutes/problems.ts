import type { ProblemEntries } from '../problems/entry';

export const patrolRouteProblems = {
  checkpoint_repeated: {
    status: 422,
    field: 'checkpoint_ids',
    en: 'A route holds each checkpoint once.',
    es: 'Una ruta incluye cada punto de control una sola vez.',
  },
  checkpoint_elsewhere: {
    status: 422,
    field: 'checkpoint_ids',
    en: '“{checkpoint}” is at another site.',
    es: '«{checkpoint}» está en otra sede.',
  },
  checkpoint_archived: {
    status: 409,
    field: 'checkpoint_ids',
    en: '“{checkpoint}” is archived. Restore it, or take it off the route.',
    es: '«{checkpoint}» está archivado. Restáuralo o quítalo de la ruta.',
  },
  route_archived: {
    status: 409,
    en: 'This route is archived, and no longer walked.',
    es: 'Esta ruta está archivada y ya no se recorre.',
  },
} satisfies ProblemEntries;
