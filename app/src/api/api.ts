import type { EndpointName, Reply, Sent } from '@keyround/core/api/contract';
import type { Language } from '@keyround/core/values/language';
import type { Clock } from '@keyround/core/values/time';
import type { FilePart } from '../domain/storage';

export interface CallOptions {
  accessToken?: string;
  file?: FilePart;
  signal?: AbortSignal;
}

/** All that the app knows of the server. A call rejects with an `ApiError`, or the `unreachable` problem. */
export interface Api {
  serverUrl: string;
  call<Name extends EndpointName>(name: Name, input: Sent<Name>, options?: CallOptions): Promise<Reply<Name>>;
}

export type Connect = (to: { serverUrl: string; clock: Clock; language: () => Language }) => Api;
