import { randomUUID } from 'node:crypto';
import { addAsset } from '../../support/assets';
import { addOrder } from '../../support/maintenance';
import { addPhoto, photoFile } from '../../support/photos';
import { resolveRequest, sendRequest, TAP } from '../../support/requests';
import { ADMIN, MANAGERS } from '../expectations';

const personal = { roles: [...MANAGERS, 'occupant'], personalTo: ['occupant'] };
const ofTheSite = { roles: ADMIN, arrange: async ({ site }) => ({ input: { id: site.id } }) };

/** A call on a fresh request of the place's occupant, with whatever else `rest` gives. */
const onRequest =
  (rest = async () => ({})) =>
  async (place) => {
    const { id } = await sendRequest(place.occupant, place.site);
    return { input: { id, ...(await rest(place, { id })) } };
  };

export default {
  listRequests: {
    ...personal,
    async arrange({ admin, occupant, site }) {
      const { id, work_order_id } = await admin.call('convertRequest', {
        id: (await sendRequest(occupant, site)).id,
      });
      return { input: { site_id: site.id, work_order_id }, shows: id };
    },
  },
  countRequests: { roles: MANAGERS, arrange: async ({ site }) => ({ input: { site_id: site.id } }) },
  getRequest: { ...personal, arrange: onRequest() },
  submitRequest: [
    { roles: ['occupant'], arrange: async ({ site }) => ({ input: { ...TAP, site_id: site.id } }) },
    {
      roles: MANAGERS,
      arrange: async ({ site, occupant }) => ({
        input: { ...TAP, site_id: site.id, requester_id: occupant.id },
      }),
    },
  ],
  editRequest: { ...personal, arrange: onRequest(async () => ({ location: 'Floor 5' })) },
  withdrawRequest: { ...personal, roles: ['occupant'], arrange: onRequest() },
  convertRequest: {
    roles: MANAGERS,
    siteless: ['assignee_id'],
    arrange: onRequest(async (place) => ({
      asset_id: (await addAsset(place)).id,
      assignee_id: place.technician.id,
    })),
  },
  attachRequest: {
    roles: MANAGERS,
    arrange: onRequest(async ({ admin, site }) => ({
      work_order_id: (await addOrder({ admin, site })).id,
    })),
  },
  rejectRequest: { roles: MANAGERS, arrange: onRequest(async () => ({ reason: 'Not ours' })) },
  replyToRequest: [
    { ...personal, arrange: onRequest(async () => ({ note: 'Any news?' })) },
    {
      ...personal,
      roles: ['occupant'],
      arrange: onRequest(async ({ occupant }, request) => {
        const { steps } = await occupant.call('replyToRequest', { ...request, note: 'Any mews?' });
        return { note: 'Any news?', corrects_id: steps.at(-1).id };
      }),
    },
  ],
  rateRequest: {
    ...personal,
    roles: ['occupant'],
    arrange: onRequest((place, request) => resolveRequest(place, request).then(() => ({ rating: 5 }))),
  },
  addRequestPhoto: {
    ...personal,
    arrange: async (place) => ({
      ...(await onRequest(async () => place.server.stamp())(place)),
      file: await photoFile(),
    }),
  },
  getRequestPhoto: {
    ...personal,
    arrange: onRequest(async ({ occupant }, request) => ({
      photo_id: (await addPhoto(occupant, 'addRequestPhoto', request)).id,
    })),
  },
  getRequestCategories: {
    roles: personal.roles,
    siteless: true,
    arrange: async ({ admin }) => ({
      shows: (await admin.call('setRequestCategories', { names: [randomUUID()] })).names[0],
    }),
  },
  setRequestCategories: { roles: ADMIN, arrange: async () => ({ input: { names: ['Lifts'] } }) },
  getPoster: ofTheSite,
  issuePoster: ofTheSite,
  revokePoster: ofTheSite,
  getOwnPlace: {
    roles: personal.roles,
    arrange: async (place) => ({ input: { code: (await addAsset(place)).qr_value }, shows: place.site.id }),
  },
  getPublicPlace: { roles: 'public' },
  submitPublicRequest: { roles: 'public' },
  getPublicRequest: { roles: 'public' },
  editPublicRequest: { roles: 'public' },
  withdrawPublicRequest: { roles: 'public' },
  replyToPublicRequest: { roles: 'public' },
  ratePublicRequest: { roles: 'public' },
  addPublicRequestPhoto: { roles: 'public' },
  getPublicRequestPhoto: { roles: 'public' },
};
