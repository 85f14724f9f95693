import type { Feature } from '../platform/feature';
import { write, writeRecord } from '../platform/http/handler';
import { getMyHandover } from './keptHandover';
import { getManagedNote, getOwnNote, listSiteNotes } from './readNotes';
import {
  confirmNoteRead,
  createStandingNote,
  editSiteNote,
  leaveHandoverNote,
  withdrawHandoverNote,
} from './writeNotes';

export const handover: Feature = {
  routes: {
    getMyHandover,
    listSiteNotes,
    leaveHandoverNote: writeRecord(leaveHandoverNote, getOwnNote),
    withdrawHandoverNote: write(withdrawHandoverNote),
    confirmNoteRead: write(confirmNoteRead),
    createStandingNote: writeRecord(createStandingNote, getManagedNote),
    editSiteNote: writeRecord(editSiteNote, getManagedNote),
  },
};
