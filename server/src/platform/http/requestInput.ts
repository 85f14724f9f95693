import type { Multipart, MultipartFile } from '@fastify/multipart';
import { inputSchema, pathParameters, takesBody, type Endpoint } from '@keyround/core/api/endpoint';
import { id, line } from '@keyround/core/api/inputs';
import { nullDropper } from '@keyround/core/api/nullDropper';
import { Problem } from '@keyround/core/problems/problem';
import { validate } from '@keyround/core/problems/validation';
import type { FastifyError, FastifyRequest } from 'fastify';
import { once } from 'node:events';
import { z } from 'zod';
import { checkExtent, MAX_BODY_BYTES } from './bodyLimits';

const tooLarge = () => new Problem('too_large');

/** `toBuffer` alone would read an oversized file to its end before it refused it. */
const bytesOf = (part: MultipartFile) =>
  Promise.race([part.toBuffer(), once(part.file, 'limit').then(() => Promise.reject(tooLarge()))]);

/** A field's value, also where the sender's library has dressed it as a file. */
async function valueOf(part: Multipart) {
  if (part.type === 'field') {
    if (part.valueTruncated) throw tooLarge();
    return part.value;
  }
  const bytes = await bytesOf(part);
  if (bytes.length > MAX_BODY_BYTES) throw tooLarge();
  return bytes.toString();
}

async function readForm(request: FastifyRequest, { field, maxBytes }: NonNullable<Endpoint['upload']>) {
  if (Number(request.headers['content-length']) > maxBytes + MAX_BODY_BYTES) throw tooLarge();
  const fields = new Map<string, unknown>();
  let upload: Buffer | null = null;
  try {
    for await (const part of request.parts({ limits: { fileSize: maxBytes } })) {
      if (part.type === 'file' && part.fieldname === field) upload = await bytesOf(part);
      else fields.set(part.fieldname, await valueOf(part));
    }
    const record = fields.get('record') ?? Object.fromEntries(fields);
    return { given: (typeof record === 'string' ? JSON.parse(record) : record) as unknown, upload };
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw (error as FastifyError).statusCode === 413 ? tooLarge() : new Problem('malformed');
  }
}

/** A field that belongs in the query counts in the body too, so that a misplaced `dry_run` is never a real one. */
function withQuery({ inQuery }: Endpoint, { query }: FastifyRequest, body: unknown) {
  if (!inQuery) return body;
  const asked = Object.entries(query as object).filter(([field]) => inQuery.includes(field));
  return { ...(body as object), ...Object.fromEntries(asked) };
}

/** Gives the function that reads and checks a request to this endpoint. */
export function inputReader(endpoint: Endpoint) {
  const schema = inputSchema(endpoint);
  const withoutNulls = nullDropper(endpoint, schema);
  const inPath = z.object(
    Object.fromEntries(pathParameters(endpoint).map((name) => [name, /(^|_)id$/.test(name) ? id : line])),
  );

  return async (request: FastifyRequest) => {
    const path = inPath.safeParse(request.params);
    if (!path.success) throw new Problem('not_found');
    const { given, upload } =
      endpoint.upload && request.isMultipart()
        ? await readForm(request, endpoint.upload)
        : { given: takesBody(endpoint) ? (request.body ?? {}) : request.query, upload: null };
    checkExtent(given);
    const checked = validate(schema, withQuery(endpoint, request, withoutNulls(given)));
    if (checked instanceof Problem) throw checked;
    if (endpoint.upload && !endpoint.upload.optional && !upload) {
      throw new Problem('invalid_input', {}, { [endpoint.upload.field]: new Problem('required') });
    }
    return { input: { ...checked, ...path.data } as { client_id?: string }, upload };
  };
}
