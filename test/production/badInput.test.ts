import { contract } from '@keyround/core/api/contract';
import { API_PREFIX, fillPath, inputSchema, isInQuery, pathParameters } from '@keyround/core/api/endpoint';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { arrangeCall, isForMembers, staffed } from '../access/places';
import { byDepth } from '../support/depth';
import { photoFile } from '../support/photos';
import { serverForFile } from '../support/serverForFile';
import { badValues, plausibleValue } from './badValues';

// The seed picks this many for each endpoint. Values that the schema refuses all take one path, so they need fewer.
const REFUSED_BY_SCHEMA = byDepth({ quick: 1, thorough: 4 });
const REACHING_HANDLER = Number(process.env.BAD_VALUES ?? byDepth({ quick: 3, thorough: 10 }));

const BAD_PATHS = ['%00', '%ED%A0%80', 'x'.repeat(5000)];

// A seed for each pick, or endpoints that are alike would all be sent the same values.
let { seed } = fc.readConfigureGlobal();
function pick(values, most) {
  const length = Math.min(values.length, most);
  return fc.sample(fc.shuffledSubarray(values, { minLength: length, maxLength: length }), {
    numRuns: 1,
    seed: seed++,
  })[0];
}

const server = await serverForFile();
const newPlace = async () => staffed(server, await server.organization());
let place = await newPlace();

async function goodCall(name, described) {
  const endpoint = contract[name];
  if (isForMembers(name)) {
    // An extreme value that was accepted, such as a site moved to the pole, can leave a place unfit for more.
    const call = await arrangeCall(place, name).catch(async () =>
      arrangeCall((place = await newPlace()), name),
    );
    return { ...call, person: place[call.role] };
  }
  const inPath = Object.fromEntries(pathParameters(endpoint).map((parameter) => [parameter, randomUUID()]));
  return {
    person: endpoint.permission === 'public' ? server.visitor : await server.newcomer(),
    input: { ...plausibleValue(described), ...inPath },
    file: endpoint.upload && (await photoFile()),
  };
}

test.each(Object.keys(contract))('%s answers no bad input with a 500', async (name) => {
  const endpoint = contract[name];
  const schema = inputSchema(endpoint);
  const described = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const { person, input, file } = await goodCall(name, described);

  // A query carries only well-formed text.
  const asSent = (field, value) =>
    isInQuery(endpoint, field)
      ? (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed()
      : value;
  const changes = Object.entries(described.properties ?? {}).flatMap(([field, member]) =>
    badValues(member, field).map((value) => ({ [field]: asSent(field, value) })),
  );
  const passing = new Set(changes.filter((change) => schema.safeParse({ ...input, ...change }).success));
  const refused = changes.filter((change) => !passing.has(change));

  const faults = [];
  async function send(change) {
    const fresh = 'client_id' in input && { client_id: randomUUID() };
    const { status } = await person.send(name, { ...input, ...fresh, ...change }, { file });
    if (status >= 500) faults.push(`${status} for ${JSON.stringify(change).slice(0, 200)}`);
  }
  await Promise.all([...pick(refused, REFUSED_BY_SCHEMA), ...pick([...passing], REACHING_HANDLER)].map(send));

  for (const text of pathParameters(endpoint).length > 0 ? pick(BAD_PATHS, REFUSED_BY_SCHEMA) : []) {
    const { status } = await fetch(server.url + API_PREFIX + fillPath(endpoint, () => text), {
      method: endpoint.method,
      headers: { authorization: `Bearer ${person.tokens?.access_token}` },
    });
    if (status < 400 || status >= 500) faults.push(`${status} for the path ${text.slice(0, 20)}`);
  }
  expect(faults).toEqual([]);
});
