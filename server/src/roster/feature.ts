import { isStaff } from '@keyround/core/access/roles';
import type { Context } from '../platform/context';
import { matching } from '../platform/database/conditions';
import type { Events } from '../platform/events';
import type { Feature } from '../platform/feature';
import { write, writeRecord } from '../platform/http/handler';
import { assignShifts, createRosterEntry, editRosterEntry, removeRosterEntry } from './changeEntries';
import { copyRosterWeek } from './copyWeek';
import { handOverShifts } from './handOverShifts';
import { listLeaves, recordLeave, removeLeave } from './leaves';
import { getRosterEntry, listRosterEntries } from './readEntries';
import { getRosterWeek } from './readWeek';
import { retimeComingShifts } from './retimeComingShifts';
import {
  createShiftTemplate,
  editShiftTemplate,
  getShiftTemplate,
  listShiftTemplates,
  zonedTemplates,
} from './templates';

async function followTimeZone(ctx: Context, { before, after }: Events['site.edited']) {
  if (before.timezone === after.timezone) return;
  const templates = await zonedTemplates(ctx)
    .where(matching({ 'sites.org_id': after.org_id, 'sites.id': after.id }))
    .execute();
  for (const template of templates) await retimeComingShifts(ctx, template);
}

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
    removeLeave: write(removeLeave),
  },
  on: {
    'site.edited': followTimeZone,
    'user.deactivated': handOverShifts,
    'user.role_changed': (ctx, change) => isStaff(change.role) || handOverShifts(ctx, change),
  },
};
