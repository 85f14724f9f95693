import type { EndpointName } from '@keyround/core/api/contract';
import { DEVICE_TIME_HEADER } from '@keyround/core/api/endpoint';
import { describeRequest } from '@keyround/core/api/request';
import { Problem, type ErrorBody } from '@keyround/core/problems/problem';
import axios, { type AxiosResponse } from 'axios';
import type { CallOptions, Connect } from '../api/api';
import { ApiError } from '../api/apiError';

const CALL_TIMEOUT_MS = 20_000;
/** On one bar of signal a photo needs longer, and would otherwise be tried for ever. */
const PHOTO_TIMEOUT_MS = 120_000;

type Body = { error?: ErrorBody } | string | null;

const asDataAddress = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Problem('unexpected'));
    reader.readAsDataURL(blob);
  });

export const connectApi: Connect = ({ serverUrl, clock, language }) => {
  function request(name: EndpointName, input: object, options: CallOptions & { etag?: string } = {}) {
    const { accessToken, file, signal, etag } = options;
    const { method, path, body, headers } = describeRequest(name, input, file as Blob | undefined);
    return axios
      .request<Body>({
        method,
        url: serverUrl + path,
        data: body,
        signal,
        timeout: file ? PHOTO_TIMEOUT_MS : CALL_TIMEOUT_MS,
        validateStatus: null,
        headers: {
          ...(file && { 'content-type': 'multipart/form-data' }),
          ...headers,
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
          ...(etag && { 'if-none-match': etag }),
          'accept-language': language(),
          [DEVICE_TIME_HEADER]: clock.now(),
        },
      })
      .catch(() => Promise.reject(new Problem('unreachable')));
  }

  function replyIn({ status, data }: AxiosResponse<Body>) {
    const json = typeof data === 'object' ? data : null;
    if (json && status < 300) return json as never;
    if (json?.error?.code) throw new ApiError(status, json.error);
    if (status === 413) throw new ApiError(status, new Problem('too_large').body(language()));
    // A proxy or a Wi-Fi login page answered, which is neither a confirmation nor a refusal.
    throw new Problem('unreachable');
  }

  return {
    serverUrl,
    call: async (name, input, options) => replyIn(await request(name, input, options)),
    async readIfChanged(name, etag, options) {
      const response = await request(name, {}, { ...options, etag });
      if (etag && response.status === 304) return null;
      return { data: replyIn(response), etag: response.headers.etag as string | undefined };
    },
    async picture(url, { accessToken, signal } = {}) {
      const { status, headers, data } = await axios
        .get<Blob>(serverUrl + url, {
          signal,
          responseType: 'blob',
          timeout: PHOTO_TIMEOUT_MS,
          validateStatus: null,
          headers: { ...(accessToken && { authorization: `Bearer ${accessToken}` }) },
        })
        .catch(() => Promise.reject(new Problem('unreachable')));
      if (status === 200 && headers['content-type'] === 'image/jpeg') return asDataAddress(data);
      if (![401, 403, 404].includes(status)) throw new Problem('unreachable');
      throw new ApiError(
        status,
        new Problem(status === 401 ? 'unauthenticated' : 'not_found').body(language()),
      );
    },
  };
};
