import { contract } from '@keyround/core/api/contract';
import { Actor } from '@keyround/dev/server/actor';
import { EVERYONE } from '../access/expectations';
import { arrangeCall, isForMembers } from '../access/places';

/** Makes each write of the contract once. Gives a read of each kind, with text that its reply holds. */
export async function makeEveryKindOfRecord(place) {
  const reads = [];
  for (const name of Object.keys(contract).filter(isForMembers)) {
    // Records of one instant may be listed in any order.
    place.server.clock.advance(100);
    const { file, ...call } = await arrangeCall(place, name);
    if (contract[name].method === 'GET') reads.push(call);
    else await place[call.role].call(name, call.input, { file });
  }
  return reads;
}

export const tokensOf = (place) => Object.fromEntries(EVERYONE.map((role) => [role, place[role].tokens]));

export const replyTo = ({ name, role, input }, url, tokens) => new Actor(url, tokens[role]).call(name, input);

export const asText = (reply) => (Buffer.isBuffer(reply) ? reply.toString() : JSON.stringify(reply));
