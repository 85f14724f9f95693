import type { EndpointName, Reply, Sent } from '@keyround/core/api/contract';
import type { Language } from '@keyround/core/values/language';
import type { Clock } from '@keyround/core/values/time';
import type { FilePart } from '../domain/storage';

export interface CallOptions {
  accessToken?: string;
  file?: FilePart;
  signal?: AbortSignal;
  /** For an SOS, which does not wait for a token refresh that another call began. */
  urgent?: boolean;
}

/** A read's data, with the server's name for that state of it. */
export interface Tagged<Data> {
  data: Data;
  etag?: string;
}

/** All that the app knows of the server. A call rejects with an `ApiError`, or the `unreachable` problem. */
export interface Api {
  serverUrl: string;
  call<Name extends EndpointName>(name: Name, input: Sent<Name>, options?: CallOptions): Promise<Reply<Name>>;
  /** The photo at a record's `url`, as a `data:` address: an image tag cannot send the bearer header. */
  picture(url: string, options?: CallOptions): Promise<string>;
  /** A read with no input. Gives null if it still is what `etag` names. */
  readIfChanged<Name extends EndpointName>(
    name: Name,
    etag: string | undefined,
    options?: CallOptions,
  ): Promise<Tagged<Reply<Name>> | null>;
}

export type Connect = (to: { serverUrl: string; clock: Clock; language: () => Language }) => Api;

type Around = <Answer>(
  send: (options: CallOptions) => Promise<Answer>,
  options: CallOptions,
) => Promise<Answer>;

/** The same API, with each request made through `around`. */
export const wrapApi = (api: Api, around: Around): Api => ({
  serverUrl: api.serverUrl,
  picture: (url, options = {}) => around((given) => api.picture(url, given), options),
  call: (name, input, given = {}) => around((options) => api.call(name, input, options), given),
  readIfChanged: (name, etag, given = {}) =>
    around((options) => api.readIfChanged(name, etag, options), given),
});
