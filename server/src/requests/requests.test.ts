import { addAsset } from '@keyround/test/support/assets';
import { addOrder } from '@keyround/test/support/maintenance';
import { noticesOf } from '@keyround/test/support/notices';
import { staffedWith } from '@keyround/test/support/people';
import { addPhoto } from '@keyround/test/support/photos';
import { resolveRequest, sendRequest, TAP } from '@keyround/test/support/requests';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();
const building = () => staffedWith(server, 'supervisor', 'technician', 'occupant');
const stepsOf = (request) => request.steps.map((step) => step.kind);
const newsFor = async (person) => (await noticesOf(person)).map(({ kind }) => kind).reverse();

async function requestMailsTo({ email }) {
  await server.jobsDone();
  return server.mailbox.mails.filter((mail) => mail.to === email && mail.text.includes('/request/'));
}

test('an occupant follows each step, by inbox and mail, and learns nothing internal', async () => {
  const { supervisor, technician, occupant, site, add } = await building();
  const { id } = await sendRequest(occupant, site);
  const neighbours = await sendRequest(await add('occupant'), site, {
    description: 'The tap drips. PRIVATE',
  });
  const { work_order_id } = await supervisor.call('convertRequest', {
    id: neighbours.id,
    assignee_id: technician.id,
  });
  expect(JSON.stringify(await occupant.call('listRequests'))).not.toContain('PRIVATE');
  await supervisor.call('attachRequest', { id, work_order_id });
  const move = (status) =>
    technician.call('setWorkOrderStatus', { id: work_order_id, status, note: 'PRIVATE' });
  await move('in_progress');
  expect(await occupant.call('getRequest', { id })).toMatchObject({
    status: 'accepted',
    progress: 'in_progress',
  });
  await move('on_hold');
  await supervisor.call('replyToRequest', { id, note: 'The washer comes tomorrow' });
  await occupant.call('replyToRequest', { id, note: 'Thank you' });
  await move('in_progress');
  await move('done');

  const request = await occupant.call('getRequest', { id });
  expect(request).toMatchObject({ status: 'resolved', resolved_at: server.clock.now(), work_order: null });
  const steps = [
    'received',
    'accepted',
    'in_progress',
    'on_hold',
    'team_reply',
    'requester_reply',
    'in_progress',
    'resolved',
  ];
  expect(stepsOf(request)).toEqual(steps);
  const told = steps.filter((kind) => kind !== 'requester_reply').map((kind) => `request_${kind}`);
  expect(await newsFor(occupant)).toEqual(told);
  const mails = await requestMailsTo(occupant);
  expect(mails).toHaveLength(told.length);
  const everything = JSON.stringify([request, mails, await occupant.call('listNotices')]);
  expect(everything).toContain('The washer comes tomorrow');
  expect(everything).not.toMatch(/PRIVATE|cost|Test technician|Test supervisor/);
  expect(await newsFor(supervisor)).toContain('request_requester_reply');
});

test('a new request notifies the site’s managers, and an urgent one mails them too', async () => {
  const { admin, supervisor, occupant, site, add, addSite } = await building();
  const elsewhere = await add('supervisor', { sites: [await addSite()] });
  await sendRequest(occupant, site);
  expect(await requestMailsTo(supervisor)).toEqual([]);
  await sendRequest(occupant, site, { urgent: true });
  for (const manager of [admin, supervisor]) {
    expect(await newsFor(manager)).toEqual(['request_new', 'request_urgent']);
    expect(await requestMailsTo(manager)).toHaveLength(1);
  }
  expect(await newsFor(elsewhere)).toEqual([]);
});

test('triage has urgent requests first, then the oldest, with similar open ones beside each', async () => {
  const { admin, supervisor, occupant, site, addSite } = await building();
  const sendAt = (time, fields) => {
    server.clock.set(`2027-01-12T${time}:00.000Z`);
    return sendRequest(occupant, site, fields);
  };
  const tap = await sendAt('14:01');
  const lamp = await sendAt('14:02', {
    category: 'Lights and power',
    location: 'Car park',
    description: 'Lamp is out',
  });
  const sink = await sendAt('14:03', {
    location: 'Kitchen, 4th floor',
    description: 'Dripping tap at the sink',
  });
  const lift = await sendAt('14:04', {
    category: 'Other',
    location: 'Lift 2',
    description: 'Stuck',
    urgent: true,
  });
  await sendRequest(admin, await addSite());

  const first = await supervisor.call('listRequests', { status: 'submitted', limit: 2 });
  const second = await supervisor.call('listRequests', { status: 'submitted', cursor: first.next_cursor });
  expect([...first.items, ...second.items]).toMatchObject([
    { id: lift.id, similar: [] },
    { id: tap.id, similar: [{ id: sink.id }] },
    { id: lamp.id, similar: [] },
    { id: sink.id, similar: [{ id: tap.id }] },
  ]);
  const { work_order_id } = await supervisor.call('convertRequest', { id: tap.id });
  expect((await supervisor.call('getRequest', { id: sink.id })).similar).toMatchObject([{ work_order_id }]);
  expect(await supervisor.call('countRequests')).toEqual({ submitted: 3, urgent: 1, accepted: 1 });
  const edited = { id: sink.id, category: 'Cleaning', location: 'Roof', description: 'Gull mess' };
  expect((await supervisor.call('editRequest', edited)).similar).toEqual([]);
});

test('simultaneous conversions give one order, with the text, photos, place and contact', async () => {
  const organization = await building();
  const { admin, supervisor, technician, occupant, site } = organization;
  const asset = await addAsset(organization);
  const { id } = await sendRequest(occupant, site);
  await addPhoto(occupant, 'addRequestPhoto', { id });
  const choices = {
    priority: 'high',
    asset_id: asset.id,
    assignee_id: technician.id,
    due_date: '2027-01-15',
  };
  const converted = await Promise.all(
    [admin, supervisor, admin, supervisor].map((manager) =>
      manager.call('convertRequest', { id, ...choices }),
    ),
  );
  const { items } = await admin.call('listWorkOrders');
  expect(items).toHaveLength(1);
  for (const request of converted)
    expect(request).toMatchObject({ status: 'accepted', work_order_id: items[0].id });
  const order = await technician.call('getWorkOrder', { id: items[0].id });
  expect(order).toMatchObject({
    ...choices,
    source: 'request',
    source_id: id,
    description: TAP.description,
    origins: [{ location: TAP.location, contact_name: 'Test occupant', contact_phone: '+1 212 555 0100' }],
  });
  expect(order.photos).toHaveLength(1);
});

test('cancelling an order returns its requests to triage, from where they can be converted again', async () => {
  const organization = await building();
  const { supervisor, occupant, site } = organization;
  const [first, second] = [await sendRequest(occupant, site), await sendRequest(occupant, site)];
  const { work_order_id } = await supervisor.call('convertRequest', { id: first.id });
  await supervisor.call('attachRequest', { id: second.id, work_order_id });
  await supervisor.call('setWorkOrderStatus', {
    id: work_order_id,
    status: 'cancelled',
    note: 'Wrong trade',
  });
  const waiting = { status: 'submitted', work_order_id: null };
  expect((await supervisor.call('listRequests')).items).toMatchObject([waiting, waiting]);
  expect(await supervisor.outcome('attachRequest', { id: second.id, work_order_id })).toBe(
    '409 order_closed',
  );
  await resolveRequest(organization, first);
  expect(stepsOf(await occupant.call('getRequest', { id: first.id }))).toEqual([
    'received',
    'accepted',
    'returned',
    'accepted',
    'in_progress',
    'resolved',
  ]);
});

test('a request attached while its order is being finished is resolved or refused, never stranded', async () => {
  const { supervisor, technician, occupant, site } = await building();
  for (let round = 0; round < 5; round++) {
    const [first, { id }] = [await sendRequest(occupant, site), await sendRequest(occupant, site)];
    const { work_order_id } = await supervisor.call('convertRequest', {
      id: first.id,
      assignee_id: technician.id,
    });
    await technician.call('setWorkOrderStatus', { id: work_order_id, status: 'in_progress' });
    const [outcome] = await Promise.all([
      supervisor.outcome('attachRequest', { id, work_order_id }),
      technician.call('setWorkOrderStatus', { id: work_order_id, status: 'done', note: 'Done' }),
    ]);
    const { status } = await occupant.call('getRequest', { id });
    expect(['200 resolved', '409 order_closed submitted']).toContain(`${outcome} ${status}`);
  }
});

test('an order at another site takes no request', async () => {
  const { admin, site, addSite } = await building();
  const order = await addOrder({ admin, site: await addSite() });
  const { id } = await sendRequest(admin, site);
  expect(await admin.outcome('attachRequest', { id, work_order_id: order.id })).toBe(
    '422 order_at_other_site',
  );
  expect((await admin.call('getWorkOrder', { id: order.id })).origins).toEqual([]);
});

test('a rejection needs a reason, which the occupant reads, and is final', async () => {
  const { supervisor, occupant, site } = await building();
  const { id } = await sendRequest(occupant, site);
  expect(await supervisor.outcome('rejectRequest', { id, reason: ' ' })).toBe('400 invalid_input');
  await supervisor.call('rejectRequest', { id, reason: 'That is the tenant’s own fitting' });
  expect(await occupant.call('getRequest', { id })).toMatchObject({
    status: 'rejected',
    reject_reason: 'That is the tenant’s own fitting',
  });
  expect((await requestMailsTo(occupant)).map(({ text }) => text).join()).toContain('tenant’s own fitting');
  expect(await supervisor.outcome('convertRequest', { id })).toBe('409 already_triaged');
  expect(await occupant.outcome('editRequest', { id, location: 'Floor 5' })).toBe('409 already_triaged');
});

test('only the requester rates, 1 to 5, once it is resolved, and a 1 or 2 notifies the supervisors', async () => {
  const organization = await building();
  const { supervisor, occupant, site } = organization;
  const [poor, fair] = [await sendRequest(occupant, site), await sendRequest(occupant, site)];
  const rate = (person, { id }, rating) => person.outcome('rateRequest', { id, rating });
  expect(await rate(occupant, poor, 2)).toBe('409 not_resolved');
  for (const request of [poor, fair]) await resolveRequest(organization, request);
  for (const rating of [0, 6, 4.5]) expect(await rate(occupant, poor, rating)).toBe('400 invalid_input');
  expect(await rate(supervisor, poor, 5)).toBe('403 forbidden');
  expect(await rate(occupant, fair, 3)).toBe('200');
  expect(await newsFor(supervisor)).not.toContain('request_rated_poorly');
  expect(
    await occupant.call('rateRequest', { id: poor.id, rating: 2, feedback: 'Still drips' }),
  ).toMatchObject({
    rating: 2,
    feedback: 'Still drips',
  });
  expect(await newsFor(supervisor)).toContain('request_rated_poorly');
});

test('a rating can be changed for a week from when it was first given', async () => {
  const organization = await building();
  const { occupant, site } = organization;
  const { id } = await sendRequest(occupant, site);
  await resolveRequest(organization, { id });
  await occupant.call('rateRequest', { id, rating: 1, feedback: 'A slip of the thumb' });
  server.clock.set('2027-01-19T13:59:59Z');
  expect(await occupant.call('rateRequest', { id, rating: 5 })).toMatchObject({ rating: 5, feedback: null });
  server.clock.set('2027-01-19T14:00:00Z');
  expect(await occupant.outcome('rateRequest', { id, rating: 4 })).toBe('409 already_rated');
});

test('a manager enters a request that came by phone, for an occupant or for a caller with no account', async () => {
  const { supervisor, occupant, site, add } = await building();
  const caller = { contact_name: 'Café manager', contact_phone: '555 0199' };
  expect(await sendRequest(supervisor, site, caller)).toMatchObject({
    ...caller,
    channel: 'phone',
    requester_id: null,
  });
  const theirs = await sendRequest(supervisor, site, { requester_id: occupant.id });
  await sendRequest(await add('occupant'), site, { requester_id: occupant.id });
  expect((await occupant.call('listRequests')).items).toMatchObject([
    { id: theirs.id, contact_name: 'Test occupant' },
  ]);
});

test('a deleted occupant’s number leaves the order, and a neighbour’s stays', async () => {
  const { supervisor, occupant, site, add } = await building();
  const { work_order_id } = await supervisor.call('convertRequest', {
    id: (await sendRequest(occupant, site)).id,
  });
  await supervisor.call('attachRequest', {
    id: (await sendRequest(await add('occupant'), site)).id,
    work_order_id,
  });
  await occupant.call('deleteMe');
  expect((await supervisor.call('getWorkOrder', { id: work_order_id })).origins).toMatchObject([
    { contact_phone: '' },
    { contact_phone: '+1 212 555 0100' },
  ]);
});

test('an admin replaces the categories, which are kept once each and in one language', async () => {
  const { admin, occupant } = await building();
  expect((await occupant.call('getRequestCategories')).names).toContain('Cleaning');
  await admin.call('setRequestCategories', { names: ['Lifts', 'fontaneria', ' lifts ', 'Plumbing'] });
  expect(await occupant.call('getRequestCategories')).toEqual({ names: ['Lifts', 'Plumbing'] });
});

test('a withdrawn request leaves the queue, the managers’ inbox and the service figures', async () => {
  const { supervisor, occupant, site } = await building();
  const [{ id }, kept] = [await sendRequest(occupant, site), await sendRequest(occupant, site)];
  const withdrawn = await occupant.call('withdrawRequest', { id });
  expect([withdrawn.status, stepsOf(withdrawn)]).toEqual(['withdrawn', ['received', 'withdrawn']]);
  expect(await supervisor.call('countRequests')).toMatchObject({ submitted: 1 });
  expect(await newsFor(supervisor)).toEqual(['request_new']);
  const today = { site_id: site.id, from: '2027-01-12', to: '2027-01-12' };
  expect((await supervisor.call('getServiceReport', today)).totals.requests).toMatchObject({ received: 1 });

  expect(await supervisor.outcome('convertRequest', { id })).toBe('409 already_triaged');
  await supervisor.call('convertRequest', { id: kept.id });
  expect(await occupant.outcome('withdrawRequest', { id: kept.id })).toBe('409 already_triaged');
});

test('only its author corrects a message, and its reader is told the new wording', async () => {
  const { admin, supervisor, occupant, site } = await building();
  const [{ id }, other] = [await sendRequest(occupant, site), await sendRequest(occupant, site)];
  const [received, message] = (await supervisor.call('replyToRequest', { id, note: 'We come at 9' })).steps;
  const correction = { id, note: 'We come at 11', corrects_id: message.id };
  for (const [person, input] of [
    [admin, correction],
    [occupant, correction],
    [occupant, { ...correction, corrects_id: received.id }],
    [supervisor, { ...correction, id: other.id }],
  ])
    expect(await person.outcome('replyToRequest', input)).toBe('404 not_found');

  expect((await supervisor.call('replyToRequest', correction)).steps).toMatchObject([
    { correctable: false },
    { note: 'We come at 9', correctable: true },
    { note: 'We come at 11', corrects_id: message.id, correctable: false },
  ]);
  expect((await occupant.call('getRequest', { id })).steps.filter((step) => step.correctable)).toEqual([]);
  expect((await requestMailsTo(occupant)).map(({ text }) => text).join()).toContain('We come at 11');
});

test('an attached request brings its words and every photo, even to an order that has five', async () => {
  const place = await building();
  const { supervisor, technician, occupant, site } = place;
  const order = await addOrder(place, { assignee_id: technician.id });
  for (let count = 0; count < 5; count++) await addPhoto(supervisor, 'addWorkOrderPhoto', order);
  const request = await sendRequest(occupant, site, { description: 'The key is with reception' });
  await addPhoto(occupant, 'addRequestPhoto', request);
  await supervisor.call('attachRequest', { id: request.id, work_order_id: order.id });
  await addPhoto(occupant, 'addRequestPhoto', request);
  expect((await technician.call('getWorkOrder', { id: order.id })).events.at(-1)).toMatchObject({
    kind: 'attached',
    note: 'The key is with reception',
    detail: { name: TAP.location },
    photos: [{}, {}],
  });
});
