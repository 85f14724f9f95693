import type { Feature } from '../platform/feature';
import { writeRecord } from '../platform/http/handler';
import { createOrganization } from './createOrganization';
import { editOrganization } from './editOrganization';
import { getOrganization, readOrganization } from './readOrganization';

export const organizations: Feature = {
  routes: {
    getOrganization,
    createOrganization: writeRecord(createOrganization, readOrganization),
    editOrganization: writeRecord(editOrganization, readOrganization),
  },
};
