import { contract } from '@keyround/core/api/contract';
import { API_PREFIX, fillPath, inputSchema, isInQuery, pathParameters } from '@keyround/core/api/endpoint';
import { nullDropper } from '@keyround/core/api/nullDropper';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { arrangeCall, isForMembers, staffed } from '../access/places';
import { photoFile } from '../support/photos';
import { serverForFile } from '../support/serverForFile';
import { badValues, plausibleValue } from './badValues';

/** Every value that gets past the schema is sent. Those that it refuses all take one path, so the seed picks a few. */
const REFUSED_PER_ENDPOINT = 6;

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
  const withoutNulls = nullDropper(endpoint, schema);
  const passes = (change) => schema.safeParse(withoutNulls({ ...input, ...change })).success;
  const refused = changes.filter((change) => !passes(change));
  const length = Math.min(refused.length, REFUSED_PER_ENDPOINT);
  const [picked] = fc.sample(fc.shuffledSubarray(refused, { minLength: length, maxLength: length }), 1);

  const faults = [];
  async function send(change, isFine) {
    const fresh = 'client_id' in input && { client_id: randomUUID() };
    const { status } = await person.send(name, { ...input, ...fresh, ...change }, { file });
    if (!isFine(status)) faults.push(`${status} for ${JSON.stringify(change).slice(0, 200)}`);
  }
  await Promise.all(picked.map((change) => send(change, (status) => status >= 400 && status < 500)));
  const reachingHandler = changes.filter((change) => !('client_id' in change) && passes(change));
  await Promise.all(reachingHandler.map((change) => send(change, (status) => status < 500)));

  for (const text of pathParameters(endpoint).length > 0 ? ['%00', '%ED%A0%80', 'x'.repeat(5000)] : []) {
    const { status } = await fetch(server.url + API_PREFIX + fillPath(endpoint, () => text), {
      method: endpoint.method,
      headers: { authorization: `Bearer ${person.tokens?.access_token}` },
    });
    if (status < 400 || status >= 500) faults.push(`${status} for the path ${text.slice(0, 20)}`);
  }
  expect(faults).toEqual([]);
});
