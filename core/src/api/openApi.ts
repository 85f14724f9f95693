import { z } from 'zod';
import { can } from '../access/permissions';
import { roles } from '../access/roles';
import { catalogue } from '../problems/catalogue';
import {
  API_PREFIX,
  inputSchema,
  isInQuery,
  pathParameters,
  takesBody,
  type Endpoint,
  type Endpoints,
} from './endpoint';

const errorReply = z.object({
  error: z.object({
    code: z.enum(Object.keys(catalogue)),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
const binary = { type: 'string', contentMediaType: 'application/octet-stream' };

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

function parameters(endpoint: Endpoint) {
  const inPath = pathParameters(endpoint).map((name) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const { properties = {}, required = [] } = jsonSchema(inputSchema(endpoint), 'input');
  const inQuery = Object.entries(properties)
    .filter(([name]) => isInQuery(endpoint, name))
    .map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    }));
  return [...inPath, ...inQuery];
}

function requestBody(endpoint: Endpoint) {
  const { upload } = endpoint;
  const inBody = Object.entries<z.ZodType>(inputSchema(endpoint).shape).filter(
    ([name]) => !isInQuery(endpoint, name),
  );
  const schema = jsonSchema(z.object(Object.fromEntries(inBody)), 'input');
  const asJson = { 'application/json': { schema } };
  if (!upload) return { content: asJson };
  const fields = upload.optional ? { record: schema } : schema.properties;
  const asForm = { schema: { type: 'object', properties: { ...fields, [upload.field]: binary } } };
  return { content: { ...(upload.optional && asJson), 'multipart/form-data': asForm } };
}

function whoMayCall({ permission }: Endpoint) {
  if (permission === 'public') return 'Needs no token.';
  if (permission === 'account') return 'For anyone signed in.';
  return `Roles: ${roles.filter((role) => can(role, permission)).join(', ')}.`;
}

function operation(name: string, endpoint: Endpoint) {
  const content = {
    ...(!(endpoint.reply instanceof z.ZodNever) && {
      'application/json': { schema: jsonSchema(endpoint.reply, 'output') },
    }),
    ...(endpoint.download && { [endpoint.download]: { schema: binary } }),
  };
  return {
    operationId: name,
    summary: endpoint.summary,
    description: whoMayCall(endpoint),
    tags: [endpoint.path.split('/')[1]],
    security: endpoint.permission === 'public' ? [] : [{ bearer: [] }],
    parameters: parameters(endpoint),
    ...(takesBody(endpoint) && { requestBody: requestBody(endpoint) }),
    responses: {
      ...(endpoint.status === 201 && { 200: { description: 'Already stored', content } }),
      [endpoint.status ?? 200]: { description: 'Done', content },
      default: { $ref: '#/components/responses/Refused' },
    },
  };
}

export function openApiDocument(endpoints: Endpoints) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [name, endpoint] of Object.entries(endpoints)) {
    (paths[endpoint.path] ??= {})[endpoint.method.toLowerCase()] = operation(name, endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Keyround', version: '1' },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refused: {
          description: 'Refused',
          content: { 'application/json': { schema: jsonSchema(errorReply, 'output') } },
        },
      },
    },
  };
}
