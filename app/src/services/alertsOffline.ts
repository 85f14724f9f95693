import { staffRoles } from '@keyround/core/access/roles';
import type { MySos } from '@keyround/core/alerts/contract';
import { textsOf } from '../i18n/i18n';
import { queuedWrite, type OfflineFeature } from '../outbox/queuedWrite';

// What waits is never laid over the alert: an SOS must not look sent before the server has it.
const onceConfirmed = { in: 'getMySos', waiting: (data: MySos) => data } as const;
const urgently = { lane: 'urgent', waitsFor: () => false } as const;

export const alertsOffline = {
  kept: { getMySos: staffRoles },
  writes: [
    queuedWrite({
      ...urgently,
      endpoint: 'raiseAlert',
      describe: () => textsOf('alerts')('sos'),
      shows: { ...onceConfirmed, confirmed: (data, alert) => ({ ...data, alert }) },
    }),
    queuedWrite({
      ...urgently,
      endpoint: 'locateSos',
      describe: () => textsOf('alerts')('queued.position'),
      shows: { ...onceConfirmed, confirmed: (_data, reply) => reply },
    }),
    queuedWrite({
      ...urgently,
      endpoint: 'reportSafe',
      describe: () => textsOf('alerts')('imSafe'),
      shows: { ...onceConfirmed, confirmed: (_data, reply) => reply },
    }),
  ],
} satisfies OfflineFeature;
