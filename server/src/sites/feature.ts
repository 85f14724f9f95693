import type { Feature } from '../platform/feature';
import { writeRecord } from '../platform/http/handler';
import { createSite } from './createSite';
import { editSite } from './editSite';
import { getMySites, getSite, listSites } from './readSites';

export const sites: Feature = {
  routes: {
    listSites,
    getMySites,
    getSite,
    createSite: writeRecord(createSite, getSite),
    editSite: writeRecord(editSite, getSite),
  },
};
