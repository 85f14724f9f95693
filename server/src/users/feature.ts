import type { Feature } from '../platform/feature';
import { write, writeRecord } from '../platform/http/handler';
import { withdrawAddressChanges } from './changeAddress';
import { deleteMe, deleteUser } from './deleteAccount';
import { editMe } from './editMe';
import { editUser } from './editUser';
import { getHandover } from './getHandover';
import { getMe, getUser, listUsers } from './readUsers';

export const users: Feature = {
  routes: {
    getMe,
    listUsers,
    getUser,
    getHandover,
    editMe: writeRecord(editMe, getMe),
    deleteMe: write(deleteMe),
    editUser: writeRecord(editUser, getUser),
    deleteUser: writeRecord(deleteUser, getUser),
  },
  on: { 'user.no_longer_admin': withdrawAddressChanges },
  constraints: { users_email_key: 'address_taken' },
};
