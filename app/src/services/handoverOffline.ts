import { staffRoles } from '@keyround/core/access/roles';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import { textsOf } from '../i18n/i18n';
import { queuedWrite, type OfflineFeature } from '../outbox/queuedWrite';
import { withNoteLeft, withNoteRead } from './handoverOverlays';

const titled = (key: 'sync.note' | 'sync.read', text = '') =>
  textsOf('handover')(key, { text: titleAndBody(text).title });

export const handoverOffline = {
  kept: { getMyHandover: staffRoles },
  writes: [
    queuedWrite<'leaveHandoverNote', 'getMyHandover'>({
      endpoint: 'leaveHandoverNote',
      shows: { in: 'getMyHandover', waiting: withNoteLeft },
      describe: ({ text }) => titled('sync.note', text),
    }),
    queuedWrite<'confirmNoteRead', 'getMyHandover'>({
      endpoint: 'confirmNoteRead',
      shows: { in: 'getMyHandover', waiting: withNoteRead },
      describe: ({ id }, kept) => titled('sync.read', kept?.notes.find((note) => note.id === id)?.text),
    }),
  ],
} satisfies OfflineFeature;
