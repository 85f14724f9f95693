import type { Feature } from '../platform/feature';
import { writeRecord } from '../platform/http/handler';
import { editMe } from './editMe';
import { getMe, getUser, listUsers } from './readUsers';

export const users: Feature = {
  routes: { getMe, editMe: writeRecord(editMe, getMe), listUsers, getUser },
};
