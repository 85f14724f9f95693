import type { Feature } from '../platform/feature';
import { listAuditEntries } from './listEntries';
import { eraseContactDetails, writeEntry } from './writeEntry';

export const audit: Feature = {
  routes: { listAuditEntries },
  on: { 'record.audited': writeEntry, 'user.deleted': eraseContactDetails },
};
