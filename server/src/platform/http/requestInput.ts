import { inputSchema, pathParameters, takesBody, type Endpoint } from '@keyround/core/api/endpoint';
import { id, line } from '@keyround/core/api/inputs';
import { Problem } from '@keyround/core/problems/problem';
import { validate } from '@keyround/core/problems/validation';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';

async function readForm(request: FastifyRequest, { field, maxBytes }: NonNullable<Endpoint['upload']>) {
  const fields = new Map<string, unknown>();
  let upload: Buffer | null = null;
  try {
    for await (const part of request.parts({ limits: { fileSize: maxBytes } })) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else if (part.fieldname === field) upload = await part.toBuffer();
      else fields.set(part.fieldname, (await part.toBuffer()).toString());
    }
    const record = fields.get('record') ?? Object.fromEntries(fields);
    return { given: (typeof record === 'string' ? JSON.parse(record) : record) as unknown, upload };
  } catch (error) {
    throw new Problem((error as FastifyError).statusCode === 413 ? 'too_large' : 'malformed');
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
    const checked = validate(schema, withQuery(endpoint, request, given));
    if (checked instanceof Problem) throw checked;
    if (endpoint.upload && !endpoint.upload.optional && !upload) {
      throw new Problem('invalid_input', {}, { [endpoint.upload.field]: new Problem('required') });
    }
    return { input: { ...checked, ...path.data } as { client_id?: string }, upload };
  };
}
