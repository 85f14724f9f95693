import { ApiError } from '@keyround/app/src/api/apiError';
import { can } from '@keyround/core/access/permissions';
import { contract } from '@keyround/core/api/contract';
import { inputSchema } from '@keyround/core/api/endpoint';
import { Problem } from '@keyround/core/problems/problem';
import { validate } from '@keyround/core/problems/validation';
import { createHash, randomUUID } from 'node:crypto';
import { fakeAttendance } from './attendance';
import { fakeIncidents } from './incidents';
import { fakePatrols } from './patrols';

const schemas = Object.fromEntries(
  Object.entries(contract).map(([name, endpoint]) => [name, inputSchema(endpoint)]),
);

/**
 * The API in memory, for one organization with one site. Permissions, input checks and reply shapes come from the
 * contract. It has the writes of a guard's shift; `conformance.test.ts` holds it to the real server.
 */
export function createFakeServer(clock) {
  const org = {
    id: randomUUID(),
    name: 'Test Estates',
    timezone: 'America/New_York',
    currency: 'USD',
    emergency_phone: '',
    created_at: clock.now(),
  };
  const site = {
    id: randomUUID(),
    org_id: org.id,
    name: 'Harbour Tower',
    lat: 40,
    lng: -74,
    radius_m: 100,
    selfie_required: false,
    timezone: org.timezone,
    address_note: '',
    duty_phone: '',
    archived: false,
  };
  const receipts = new Map();
  let grants = [];

  function grant(session, parent = null) {
    const tokens = { access_token: randomUUID(), refresh_token: randomUUID() };
    grants.push({ ...tokens, session, parent });
    return tokens;
  }

  const grantOf = (field, token) => grants.find((each) => each[field] === token && each.session.user.active);
  const { addRoute, handlers: patrolHandlers } = fakePatrols(site);

  const handlers = {
    refreshTokens(_, { refresh_token }) {
      const used = grantOf('refresh_token', refresh_token);
      if (!used) throw new Problem('unauthenticated');
      grants = grants.filter(
        (each) => each.session !== used.session || each === used || each.parent === used,
      );
      return grant(used.session, used);
    },
    signOut(_, { refresh_token }) {
      const ended = grantOf('refresh_token', refresh_token)?.session;
      grants = grants.filter(({ session }) => session !== ended);
      return {};
    },
    getMe: ({ caller }) => caller,
    getMySites: () => ({ sites: [site] }),
    ...patrolHandlers,
    ...fakeAttendance(site),
    ...fakeIncidents(site),
  };

  function admit({ permission }, accessToken) {
    if (permission === 'public') return null;
    const caller = grantOf('access_token', accessToken)?.session.user;
    if (!caller) throw new Problem('unauthenticated');
    if (permission !== 'account' && !can(caller.role, permission)) throw new Problem('forbidden');
    return caller;
  }

  function answer(name, given, { accessToken, file } = {}) {
    const caller = admit(contract[name], accessToken);
    const checked = validate(schemas[name], given);
    if (checked instanceof Problem) throw checked;
    if (!handlers[name]) throw new Error(`The fake has no ${name}.`);
    const input = { ...checked, id: given.id };
    const run = () => handlers[name]({ caller, file, now: clock.now() }, input);
    if (!caller || !input.client_id) return run();

    const key = `${caller.id} ${input.client_id}`;
    const content = JSON.stringify([name, input]);
    if (!receipts.has(key)) receipts.set(key, { content, result: run() });
    if (receipts.get(key).content !== content) throw new Problem('client_id_reused');
    return receipts.get(key).result;
  }

  async function call(name, input = {}, options = {}) {
    try {
      return contract[name].reply.parse(answer(name, input, options));
    } catch (error) {
      throw error instanceof Problem ? new ApiError(error.status, error.body('en')) : error;
    }
  }

  async function readIfChanged(name, known, options) {
    const data = await call(name, {}, options);
    const etag = createHash('sha256').update(JSON.stringify(data)).digest('hex');
    return etag === known ? null : { data, etag };
  }

  return {
    api: { serverUrl: 'https://keyround.example', call, readIfChanged },
    site,
    addRoute,
    addPerson(role) {
      const user = {
        id: randomUUID(),
        name: `Test ${role}`,
        email: `${role}@example.com`,
        phone: '',
        language: 'en',
        role,
        org_id: org.id,
        site_ids: [site.id],
        organization: org,
        active: true,
      };
      return { user, signIn: () => grant({ user }), deactivate: () => void (user.active = false) };
    },
    expireAccessTokens: () => grants.forEach((each) => (each.access_token = null)),
  };
}
