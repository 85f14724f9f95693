import { contract, type EndpointName } from './contract';
import { API_PREFIX, fillPath, isInQuery, pathParameters, takesBody, type Endpoint } from './endpoint';

/** Splits a call's flat input into its path, query and body. With a file, the body is a form. */
export function describeRequest(name: EndpointName, input: object = {}, file?: Blob) {
  const endpoint: Endpoint = contract[name];
  const values = input as Record<string, string | number | boolean | string[] | undefined>;
  const inPath = pathParameters(endpoint);
  const rest = Object.entries(values).filter(([key, value]) => value !== undefined && !inPath.includes(key));
  const query = rest
    .filter(([key]) => isInQuery(endpoint, key))
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&');
  const filled = fillPath(endpoint, (parameter) => encodeURIComponent(String(values[parameter])));
  const path = API_PREFIX + filled + (query && `?${query}`);
  const { method, upload } = endpoint;

  if (!takesBody(endpoint)) return { method, path };
  const json = JSON.stringify(Object.fromEntries(rest.filter(([key]) => !isInQuery(endpoint, key))));
  if (!upload || !file) return { method, path, body: json, headers: { 'content-type': 'application/json' } };
  const form = new FormData();
  form.append('record', json);
  form.append(upload.field, file);
  return { method, path, body: form };
}
