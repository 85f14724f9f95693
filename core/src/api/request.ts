import { contract, type EndpointName } from './contract';
import { API_PREFIX, fillPath, pathParameters, takesBody, type Endpoint } from './endpoint';

/** Splits a call's flat input into its path, query and body. With a file, the body is a form. */
export function describeRequest(name: EndpointName, input: object = {}, file?: Blob) {
  const endpoint: Endpoint = contract[name];
  const values = input as Record<string, string | number | boolean | string[] | undefined>;
  const inPath = pathParameters(endpoint);
  const path = API_PREFIX + fillPath(endpoint, (parameter) => encodeURIComponent(String(values[parameter])));
  const rest = Object.entries(values).filter(([key, value]) => value !== undefined && !inPath.includes(key));
  const { method, upload } = endpoint;

  if (!takesBody(endpoint)) {
    const query = rest.map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`).join('&');
    return { method, path: query ? `${path}?${query}` : path };
  }
  const json = JSON.stringify(Object.fromEntries(rest));
  if (!upload || !file) return { method, path, body: json, headers: { 'content-type': 'application/json' } };
  const form = new FormData();
  form.append('record', json);
  form.append(upload.field, file);
  return { method, path, body: form };
}
