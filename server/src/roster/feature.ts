import type { Feature } from '../platform/feature';
import { write, writeRecord } from '../platform/http/handler';
import { assignShifts, createRosterEntry, editRosterEntry, removeRosterEntry } from './changeEntries';
import { copyRosterWeek } from './copyWeek';
import { followSite } from './followSite';
import { handOverShifts } from './handOverShifts';
import { editLeave, listLeaves, recordLeave, removeLeave } from './leaves';
import { getRosterEntry, listRosterEntries } from './readEntries';
import { getRosterWeek } from './readWeek';
import { createShiftTemplate, editShiftTemplate, getShiftTemplate, listShiftTemplates } from './templates';

export const roster: Feature = {
  routes: {
    listShiftTemplates,
    getShiftTemplate,
    createShiftTemplate: writeRecord(createShiftTemplate, getShiftTemplate),
    editShiftTemplate: writeRecord(editShiftTemplate, getShiftTemplate),
    listRosterEntries,
    getRosterEntry,
    createRosterEntry: writeRecord(createRosterEntry, getRosterEntry),
    editRosterEntry: writeRecord(editRosterEntry, getRosterEntry),
    removeRosterEntry: write(removeRosterEntry),
    assignShifts: write(assignShifts),
    copyRosterWeek: write(copyRosterWeek),
    getRosterWeek,
    listLeaves,
    recordLeave: write(recordLeave),
    editLeave: write(editLeave),
    removeLeave: write(removeLeave),
  },
  on: {
    'site.edited': followSite,
    'user.deactivated': handOverShifts,
    'user.moved': handOverShifts,
  },
};
