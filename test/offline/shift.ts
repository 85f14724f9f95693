import { ApiError } from '@keyround/app/src/api/apiError';
import { patrolsOffline } from '@keyround/app/src/services/patrolsOffline';
import { queuedPhoto } from '@keyround/app/src/services/photosOffline';
import { accountKey, tokenStore } from '@keyround/app/src/session/accountStorage';
import { openSession } from '@keyround/app/src/session/openSession';
import { Problem } from '@keyround/core/problems/problem';
import { systemClock } from '@keyround/core/values/time';
import { afterEach, beforeEach, vi } from 'vitest';
import { createFakeServer } from '../fake/fakeServer';
import { createMemoryPhone } from './memoryPhone';

const kinds = [
  ...patrolsOffline.writes,
  { endpoint: 'reportIncident', describe: ({ description }) => description },
  { endpoint: 'recordAttendance', keepsItsTurn: true, describe: ({ type }) => `Check ${type}` },
  { endpoint: 'raiseAlert', lane: 'urgent', describe: () => 'SOS' },
  queuedPhoto('addIncidentPhoto'),
];
const features = {
  keptReads: [{ name: 'getMyPatrols' }],
  kindOf: (endpoint) => kinds.find((kind) => kind.endpoint === endpoint),
};

export function useFakeTime() {
  beforeEach(() => void vi.useFakeTimers({ now: new Date('2027-01-12T14:00:00Z') }));
  afterEach(() => void vi.useRealTimers());
}

export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

const noAnswer = () => Promise.reject(new Problem('unreachable'));
export const answering = (code) => () => {
  const problem = new Problem(code);
  return Promise.reject(new ApiError(problem.status, problem.body('en')));
};

/** What can become of one request. Each takes the function that hands it to the server. */
export const fates = {
  arrives: (deliver) => deliver(),
  slow: (deliver) =>
    sleep(300)
      .then(deliver)
      .finally(() => sleep(300)),
  lost: noAnswer,
  replyLost: (deliver) => deliver().then(noAnswer, noAnswer),
  timesOut: () => sleep(20_000).then(noAnswer),
  failsAfterCommit: (deliver) => deliver().then(answering('internal')),
  unavailable: answering('unavailable'),
  throttled: answering('too_many_requests'),
};
/** An upload that hangs until its time-out, with or without having reached the server by then. */
export const stalls = {
  neverArrives: () => sleep(120_000).then(noAnswer),
  arrivesAtLast: (deliver) => sleep(100_000).then(deliver),
  neverAnswered: (deliver) => deliver().then(stalls.neverArrives, stalls.neverArrives),
};
export const replyAfter = (ms) => (deliver) => deliver().finally(() => sleep(ms));

/** A guard's phone, the fake server, and the link between them. `link.fateOf` decides each request. */
export function startShift({ names } = {}) {
  const server = createFakeServer(systemClock);
  const phone = createMemoryPhone();
  const guard = server.addPerson('guard');
  const link = { fateOf: () => fates.arrives, tried: [], answered: [] };

  const overLink = (method) => (name, input, options) => {
    const request = { name, input, atMs: Date.now() };
    link.tried.push(request);
    return link.fateOf(
      name,
      input,
      options,
    )(() =>
      server.api[method](name, input, options).then(
        (reply) => (link.answered.push({ ...request, reply }), reply),
        (error) => (link.answered.push({ ...request, error }), Promise.reject(error)),
      ),
    );
  };

  /** Starts the app, or another tab of it. */
  async function open(person = guard, serverUrl = server.api.serverUrl) {
    const app = phone.launch();
    const publicApi = {
      serverUrl,
      call: app.atRisk(overLink('call')),
      readIfChanged: app.atRisk(overLink('readIfChanged')),
    };
    const onEnded = vi.fn();
    const session = await openSession(person.user, { device: app.device, publicApi, features, onEnded });
    const { cache, outbox, overlays } = session;
    return {
      ...app,
      ...session,
      onEnded,
      queue: outbox.add,
      unsent: outbox.items.get,
      fetch: (name, input = {}) =>
        cache.queries.fetchQuery({ ...cache.readOptions(name, input), staleTime: 0 }),
      /** The runs as the patrol screen shows them. */
      shownRuns: () =>
        overlays.withWaiting('getMyPatrols', cache.kept('getMyPatrols'), outbox.items.get(), person.user)
          .runs,
    };
  }

  return {
    ...server.addRoute({ names }),
    server,
    disk: phone.disk,
    guard,
    link,
    open,
    async signIn(person = guard, serverUrl = server.api.serverUrl) {
      await tokenStore(phone.launch().device.secrets, accountKey(serverUrl, person.user.id)).write(
        person.signIn(),
      );
      return open(person, serverUrl);
    },
    /** Reads from the server as the guard, past the link. */
    onServer: (name) => server.api.call(name, {}, { accessToken: guard.signIn().access_token }),
    triesOf: (name) => link.tried.filter((request) => request.name === name),
    incident: (description = 'Wet floor') => ({
      site_id: server.site.id,
      category: 'hazard',
      severity: 'low',
      description,
    }),
    attendance: (type, fields = {}) => ({
      site_id: server.site.id,
      type,
      lat: 40,
      lng: -74,
      accuracy_m: 10,
      ...fields,
    }),
  };
}

export const scanOf = (runId, { qr_value }) => ({ id: runId, method: 'qr', value: qr_value });
