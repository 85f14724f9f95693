import type { Feature } from '../platform/feature';
import { write, writeRecord } from '../platform/http/handler';
import { acceptInvite, declineInvite, declineMailedInvite, dropUnansweredInvites } from './answerInvite';
import { getInvite, getMyOffers, listInvites } from './readInvites';
import {
  correctInvite,
  createInvite,
  createInvites,
  resendInvite,
  revokeAdminInvites,
  revokeInvite,
} from './sendInvites';

export const invites: Feature = {
  routes: {
    listInvites,
    getInvite,
    getMyOffers,
    createInvite: writeRecord(createInvite, getInvite),
    createInvites: write(createInvites),
    correctInvite: writeRecord(correctInvite, getInvite),
    resendInvite: writeRecord(resendInvite, getInvite),
    revokeInvite: write(revokeInvite),
    acceptInvite: write(acceptInvite),
    declineInvite: write(declineInvite),
    declineMailedInvite: write(declineMailedInvite),
  },
  on: { 'user.no_longer_admin': revokeAdminInvites },
  sweeps: { dropUnansweredInvites: { everyMinutes: 60, run: dropUnansweredInvites } },
};
