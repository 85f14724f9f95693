import { z } from 'zod';
import type { Permission } from '../access/permissions';
import { stamp } from './inputs';
import type { RecordType } from './recordTypes';

export const API_PREFIX = '/api/v1';
export const DEVICE_TIME_HEADER = 'x-device-time';

export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters stand in braces. `{id}` and `{…_id}` are UUIDs. */
  path: `/${string}`;
  /** `public` needs no token; `account` needs one, but no organization. */
  permission: Permission | 'public' | 'account';
  /** The query of a GET or DELETE, else the body. */
  input?: z.ZodObject;
  /** Those fields of a body that travel in the query instead. */
  inQuery?: readonly string[];
  reply: z.ZodType;
  /** Of a first success; 200 unless given. */
  status?: 201 | 202;
  /** The records that a read shows or a write changes. The app refetches by them. */
  records: readonly RecordType[];
  /** Takes a file in this multipart field. The input then comes as plain fields, or as JSON in `record`. */
  upload?: { field: string; maxBytes: number; optional?: boolean };
  /** May answer with a file of this media type. */
  download?: string;
}

export type Endpoints = Record<string, Endpoint>;

export const takesBody = ({ method }: Endpoint) => method !== 'GET' && method !== 'DELETE';

export const isInQuery = (endpoint: Endpoint, field: string) =>
  !takesBody(endpoint) || (endpoint.inQuery?.includes(field) ?? false);

export const pathParameters = ({ path }: Endpoint) =>
  [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => name as string);

export const fillPath = ({ path }: Endpoint, valueOf: (name: string) => string) =>
  path.replace(/\{(\w+)\}/g, (_, name: string) => valueOf(name));

const optionalStamp = z.object(stamp).partial();

/** The whole input: a body also accepts `client_id` and `at`, unless it requires them itself. */
export function inputSchema(endpoint: Endpoint): z.ZodObject {
  const declared = endpoint.input ?? z.object({});
  return takesBody(endpoint) ? declared.safeExtend({ ...optionalStamp.shape, ...declared.shape }) : declared;
}

type PathValues<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Record<Name, string> & PathValues<Rest>
  : unknown;
type Stamp<E extends Endpoint> = E['method'] extends 'GET' | 'DELETE'
  ? object
  : z.output<typeof optionalStamp>;
type Undeclared<E extends Endpoint> = PathValues<E['path']> & Stamp<E>;

export type SentTo<E extends Endpoint> = Undeclared<E> &
  (E extends { input: infer Schema } ? z.input<Schema> : unknown);
export type ReceivedBy<E extends Endpoint> = Undeclared<E> &
  (E extends { input: infer Schema } ? z.output<Schema> : unknown);
