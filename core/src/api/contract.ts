import type { z } from 'zod';
import { authEndpoints } from '../auth/contract';
import { inviteEndpoints } from '../invites/contract';
import { organizationEndpoints } from '../organizations/contract';
import { siteEndpoints } from '../sites/contract';
import { userEndpoints } from '../users/contract';
import type { ReceivedBy, SentTo } from './endpoint';

/** Every endpoint. The server's routes, the app's client and the OpenAPI document come from here. */
export const contract = {
  ...authEndpoints,
  ...organizationEndpoints,
  ...siteEndpoints,
  ...userEndpoints,
  ...inviteEndpoints,
};

export type Contract = typeof contract;
export type EndpointName = keyof Contract;

/** What a caller hands over: path parameters and the query or body, in one flat object. */
export type Sent<Name extends EndpointName> = SentTo<Contract[Name]>;
/** The same after checking, as a handler gets it. */
export type Received<Name extends EndpointName> = ReceivedBy<Contract[Name]>;
export type Reply<Name extends EndpointName> = z.output<Contract[Name]['reply']>;
