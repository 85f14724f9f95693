import type { EndpointName, Reply, Sent } from '@keyround/core/api/contract';
import { describeRequest } from '@keyround/core/api/request';
import type { Tokens } from '@keyround/core/auth/contract';

interface Extras {
  file?: Blob;
  headers?: Record<string, string>;
}

/** Someone using the API over HTTP. They refresh their own tokens when the clock has moved past them. */
export class Actor {
  readonly serverUrl: string;
  tokens?: Tokens;

  constructor(serverUrl: string, tokens?: Tokens) {
    this.serverUrl = serverUrl;
    this.tokens = tokens;
  }

  private fetch(name: EndpointName, input: object | undefined, extras: Extras) {
    const { path, headers, ...request } = describeRequest(name, input, extras.file);
    const bearer = this.tokens && { authorization: `Bearer ${this.tokens.access_token}` };
    return fetch(this.serverUrl + path, {
      ...request,
      headers: { ...headers, ...bearer, ...extras.headers },
    });
  }

  /** The reply whatever its status. A body that is not JSON comes as bytes. */
  async send<Name extends EndpointName>(name: Name, input?: Sent<Name>, extras: Extras = {}) {
    let response = await this.fetch(name, input, extras);
    if (response.status === 401 && this.tokens) {
      const renewal = await this.fetch('refreshTokens', this.tokens, {});
      if (renewal.ok) {
        this.tokens = (await renewal.json()) as Tokens;
        response = await this.fetch(name, input, extras);
      }
    }
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  }

  /** The reply of a call that has to succeed. */
  async call<Name extends EndpointName>(name: Name, input?: Sent<Name>, extras?: Extras) {
    const { status, body } = await this.send(name, input, extras);
    if (status >= 400) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body as Reply<Name>;
  }

  /** How a call ended, as `201` or `422 outside_geofence`. */
  async outcome<Name extends EndpointName>(name: Name, input?: Sent<Name>, extras?: Extras) {
    const { status, body } = await this.send(name, input, extras);
    return status < 400 ? `${status}` : `${status} ${(body as { error: { code: string } }).error.code}`;
  }
}
