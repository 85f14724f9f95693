import type { Received } from '@keyround/core/api/contract';
import { describeRequest } from '@keyround/core/api/request';
import { OTHER_CATEGORY } from '@keyround/core/requests/categories';
import { DAY_MS, HOUR_MS } from '@keyround/core/values/time';
import { preparePhoto } from '../photos/preparePhoto';
import { openPhoto, photosOf } from '../photos/readPhotos';
import { storePhoto } from '../photos/storePhoto';
import type { RequestContext } from '../platform/context';
import { columnsOf, notFound } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import { transact } from '../platform/database/transact';
import { AlreadyStored, writeRecord } from '../platform/http/handler';
import { spend } from '../platform/throttle';
import { carryPhotos } from '../workOrders/origins';
import { categoriesOf } from './categories';
import { recordRating } from './conversation';
import { announceRequest } from './events';
import { findPublicPlace } from './places';
import { linkForForm, requestOfLink } from './privateLinks';
import { sendersColumns } from './readRequests';
import { correctRequest, receiveRequest, takeBack } from './submitRequest';
import { addStep, stepsOfRequest } from './timeline';
import type { RequestRow } from './visibleRequests';

// A whole building can share one network address, and many of its people may report the same power cut.
const FORMS_OPENED = { name: 'request forms opened', limit: 600, windowMs: HOUR_MS };
const SENT_FROM_ADDRESS = { name: 'requests from an address', limit: 20, windowMs: HOUR_MS };
const SENT_TO_SITE = { name: 'requests to a site', limit: 100, windowMs: HOUR_MS };
const ADDED_BY_LINK = { name: 'additions to a request', limit: 40, windowMs: DAY_MS };

const ownerOf = ({ org_id, id }: { org_id: string; id: string }) =>
  ({ kind: 'request', orgId: org_id, id }) as const;

export async function getPublicPlace(ctx: RequestContext, { code }: Received<'getPublicPlace'>) {
  await spend(ctx, FORMS_OPENED, ctx.ip);
  const place = await findPublicPlace(ctx, code);
  return { ...place, categories: await categoriesOf(ctx, place.org_id) };
}

/** A form sent again after a time-out gets the same link, and carries on as an edit if it was changed meanwhile. */
async function submit(ctx: RequestContext, input: Received<'submitPublicRequest'>) {
  const { code, ...given } = columnsOf(input);
  const { org_id, site_id, asset_id, timezone } = await findPublicPlace(ctx, code);
  await spend(ctx, SENT_FROM_ADDRESS, `${org_id} ${site_id} ${ctx.ip}`);
  await spend(ctx, SENT_TO_SITE, `${org_id} ${site_id}`);
  // A stranger can't add a category to the organization's reports.
  const listed = (await categoriesOf(ctx, org_id)).find((name) => name === given.category);
  const words = { ...given, category: listed ?? OTHER_CATEGORY };
  const { token, requestId: id, isNew } = await linkForForm(ctx, org_id, input.client_id);
  if (!isNew) {
    await correctRequest(ctx, await lockLinked(ctx, token), words, null);
    return new AlreadyStored(token);
  }
  const place = { org_id, site_id, asset_id };
  await receiveRequest(ctx, { ...words, ...place, id, channel: 'poster' }, timezone, null);
  return token;
}

export const submitPublicRequest = writeRecord(submit, (_ctx, { id: token }) => Promise.resolve({ token }));

const findLinked = (ctx: RequestContext, token: string) =>
  requestOfLink(ctx, token).select(['org_id', 'id']).executeTakeFirstOrThrow(notFound);

const lockLinked = (ctx: RequestContext, token: string) =>
  requestOfLink(ctx, token).selectAll().forNoKeyUpdate().executeTakeFirstOrThrow(notFound);

export async function getPublicRequest(ctx: RequestContext, { token }: { token: string }) {
  const request = await requestOfLink(ctx, token)
    .select([
      ...sendersColumns,
      lookUp('sites', 'timezone', 'request.site_id').$notNull().as('timezone'),
      stepsOfRequest({ readerId: null, named: false }).as('steps'),
      photosOf('request', 'request').as('photos'),
    ])
    .executeTakeFirstOrThrow(notFound);
  const urlOf = (photo_id: string) => describeRequest('getPublicRequestPhoto', { token, photo_id }).path;
  return {
    ...request,
    photos: request.photos.map((photo) => ({ ...photo, path: '', url: urlOf(photo.id) })),
  };
}

/** Checks the link and its allowance before any work is done for it, then gives the way to change its request. */
async function admit(ctx: RequestContext, token: string) {
  await spend(ctx, ADDED_BY_LINK, (await findLinked(ctx, token)).id);
  return (change: (tx: RequestContext, request: RequestRow) => Promise<void>) =>
    transact(ctx, async (tx) => {
      await change(tx, await lockLinked(tx, token));
      return getPublicRequest(tx, { token });
    });
}

export async function editPublicRequest(ctx: RequestContext, input: Received<'editPublicRequest'>) {
  const { token, ...words } = columnsOf(input);
  const change = await admit(ctx, token);
  return change((tx, request) => correctRequest(tx, request, words, null));
}

export async function withdrawPublicRequest(
  ctx: RequestContext,
  { token }: Received<'withdrawPublicRequest'>,
) {
  const change = await admit(ctx, token);
  return change(async (tx, request) => {
    if (request.status !== 'withdrawn') await takeBack(tx, request, null);
  });
}

export async function replyToPublicRequest(ctx: RequestContext, input: Received<'replyToPublicRequest'>) {
  const { token, note, client_id, corrects_id } = input;
  const change = await admit(ctx, token);
  return change(async (tx, request) => {
    const twin = { org_id: request.org_id, request_id: request.id, note, client_id };
    const sent = tx.db
      .selectFrom('request_steps')
      .select('at')
      .where((eb) => eb.and(twin));
    if (client_id && (await sent.executeTakeFirst())) return;
    await addStep(tx, request, { kind: 'requester_reply', note, client_id, corrects_id, actorId: null });
  });
}

export async function ratePublicRequest(ctx: RequestContext, input: Received<'ratePublicRequest'>) {
  const change = await admit(ctx, input.token);
  return change((tx, request) => recordRating(tx, request, input));
}

export async function addPublicRequestPhoto(ctx: RequestContext, input: Received<'addPublicRequestPhoto'>) {
  const change = await admit(ctx, input.token);
  const jpeg = await preparePhoto(ctx.upload as Buffer);
  return change(async (tx, request) => {
    const { photos } = await getPublicRequest(tx, input);
    if (photos.some(({ id }) => id === input.client_id)) return;
    await storePhoto(tx, ownerOf(request), jpeg, input.client_id);
    await carryPhotos(tx, 'request', request, input.client_id);
    await announceRequest(tx, request);
  });
}

export const getPublicRequestPhoto = async (ctx: RequestContext, input: Received<'getPublicRequestPhoto'>) =>
  openPhoto(ctx, ownerOf(await findLinked(ctx, input.token)), input.photo_id);
