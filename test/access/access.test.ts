import { contract } from '@keyround/core/api/contract';
import { inputSchema, pathParameters } from '@keyround/core/api/endpoint';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { byDepth } from '../support/depth';
import { serverForFile } from '../support/serverForFile';
import { EVERYONE, type Expectation } from './expectations';
import { expectations, staffed } from './places';

const server = await serverForFile();

const [ours, theirs, newcomer] = await Promise.all([
  server.organization(),
  server.organization(),
  server.newcomer(),
]);
const [home, colleagues, otherSite, otherOrganization] = await Promise.all([
  staffed(server, ours, ours.site),
  staffed(server, ours, ours.site),
  staffed(server, ours, await ours.addSite()),
  staffed(server, theirs, theirs.site),
]);

function idFields(endpoint) {
  const { properties = {} } = z.toJSONSchema(inputSchema(endpoint), { io: 'input', unrepresentable: 'any' });
  const inInput = Object.keys(properties).filter((field) =>
    JSON.stringify(properties[field]).includes('"uuid"'),
  );
  return [...pathParameters(endpoint).filter((name) => name.endsWith('id')), ...inInput].filter(
    (field) => field !== 'client_id',
  );
}

/** A write is refused as not found. A read may instead come back without the record. */
function expectNoAccess(reply, { endpoint, shows, namesRecord, who }) {
  if (namesRecord && (endpoint.method !== 'GET' || !shows)) expect(reply.status, who).toBe(404);
  else expect([200, 201, 202, 404], who).toContain(reply.status);
  if (shows) expect(textOf(reply), who).not.toContain(shows);
}

const textOf = ({ body }) => (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body));

/** Gives the id fields that it tried. `strangers` keeps the records made elsewhere, which serve the next role too. */
async function checkScope(
  name,
  role,
  strangers,
  { arrange = async () => ({}), personalTo = [], siteless = [], dropped = [], sameForAll }: Expectation,
) {
  const endpoint = contract[name];
  const { input = {}, shows, file } = await arrange(home, home[role]);
  const ids = idFields(endpoint).filter((field) => field in input);
  const attempt = (person, changes = {}) =>
    person.send(
      name,
      { ...input, ...changes, ...('client_id' in input && { client_id: randomUUID() }) },
      { file },
    );
  const seesOneSite = role !== 'admin' && siteless !== true;
  const elsewhere = Object.entries({
    otherOrganization,
    ...(seesOneSite && { otherSite }),
    ...(personalTo.includes(role) && { colleagues }),
  });
  if (endpoint.method === 'GET' && ids.length === 0 && !sameForAll)
    expect(shows, 'a read that names no record needs `shows`').toBeDefined();

  for (const [where, place] of elsewhere) {
    const namesRecord = ids.some((field) => !dropped.includes(field));
    expectNoAccess(await attempt(place[role]), { endpoint, shows, namesRecord, who: `${role} of ${where}` });
    if (ids.length === 0 || place === colleagues) continue;

    const foreign = (strangers[where] ??= await arrange(place, place[role]));
    for (const field of ids.filter((each) => place === otherOrganization || !siteless.includes(each))) {
      const reply = await attempt(home[role], { [field]: foreign.input[field] });
      const who = `${role} with the ${field} of ${where}`;
      if (dropped.includes(field)) expect(textOf(reply), who).not.toContain(foreign.input[field]);
      else expectNoAccess(reply, { endpoint, shows: foreign.shows, namesRecord: true, who });
    }
  }

  const reply = await attempt(home[role]);
  expect(reply.status, `${role} at home: ${textOf(reply).slice(0, 300)}`).toBeLessThan(300);
  if (shows) expect(textOf(reply)).toContain(shows);
  return ids;
}

test('every endpoint has an expectation, and every expectation an endpoint', () => {
  expect(Object.keys(expectations).sort()).toEqual(Object.keys(contract).sort());
});

describe.each(Object.keys(contract).filter((name) => name in expectations))('%s', (name) => {
  const cases = [expectations[name]].flat();
  const audience = cases[0].roles;
  const blank = Object.fromEntries(
    pathParameters(contract[name]).map((parameter) => [parameter, randomUUID()]),
  );

  test('admits only those it should', async () => {
    const anonymous = await server.visitor.outcome(name, blank);
    if (audience === 'public') return expect(anonymous).not.toMatch(/^(401 unauthenticated|403|5)/);
    expect(anonymous).toBe('401 unauthenticated');
    if (audience === 'account')
      return expect(await (await server.newcomer()).outcome(name, blank)).not.toMatch(/^(401|403|5)/);
    const refused = EVERYONE.filter((role) => !cases.some(({ roles }) => roles.includes(role)));
    for (const person of [newcomer, ...refused.map((role) => home[role])]) {
      expect(await person.outcome(name, blank), person.email).toBe('403 forbidden');
    }
  });
  if (typeof audience === 'string') return;

  test('keeps each role to its own records, by every id that it takes', async () => {
    const tried = [];
    for (const each of cases) {
      const strangers = {};
      // The last role sees the least, and so meets every kind of stranger.
      for (const role of byDepth({ quick: each.roles.slice(-1), thorough: each.roles }))
        tried.push(...(await checkScope(name, role, strangers, each)));
    }
    expect(idFields(contract[name]).filter((field) => !tried.includes(field))).toEqual([]);
  });
});
