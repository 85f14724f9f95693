import { contract, type EndpointName } from '@keyround/core/api/contract';

/** Raising this drops every cached reply. A reply that only gains or loses fields needs no new format. */
export const CACHE_FORMAT = 1;

/** A reply cached by an earlier release may lack what today's screens need. */
export const fitsContract = (name: EndpointName, reply: unknown) =>
  contract[name].reply.safeParse(reply).success;
