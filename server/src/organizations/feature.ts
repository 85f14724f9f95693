import type { Feature } from '../platform/feature';
import { writeRecord } from '../platform/http/handler';
import { createOrganization } from './createOrganization';
import { readOrganization } from './readOrganization';

export const organizations: Feature = {
  routes: { createOrganization: writeRecord(createOrganization, readOrganization) },
};
