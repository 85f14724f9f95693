import type { Feature } from '../platform/feature';
import { listAuditEntries } from './listEntries';
import { eraseContactDetails, writeEntries, writeEntry } from './writeEntry';

export const audit: Feature = {
  routes: { listAuditEntries },
  on: { 'record.audited': writeEntry, 'records.audited': writeEntries, 'user.deleted': eraseContactDetails },
};
