import { can } from '@keyround/core/access/permissions';
import { contract, type EndpointName } from '@keyround/core/api/contract';
import { API_PREFIX, DEVICE_TIME_HEADER, fillPath, type Endpoint } from '@keyround/core/api/endpoint';
import { instant } from '@keyround/core/api/inputs';
import { Problem } from '@keyround/core/problems/problem';
import { languageOf } from '@keyround/core/values/language';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Account, Context, RequestContext } from '../context';
import { transact } from '../database/transact';
import type { Feature } from '../feature';
import { isKeptOnDevices, sendIfChanged } from './conditionalReads';
import { Download } from './download';
import type { Handler, Write } from './handler';
import { receiptFor, runOnce } from './receipts';
import { inputReader } from './requestInput';

export interface RouteOptions {
  features: Feature[];
  newContext: () => Context;
  /** Reads the account behind an access token afresh, or refuses it. */
  identify: (ctx: Context, accessToken: string) => Promise<Account>;
}

type CallContext = RequestContext & { caller: Account | null };
type Input = { client_id?: string };

async function admit(
  ctx: Context,
  request: FastifyRequest,
  { permission }: Endpoint,
  identify: RouteOptions['identify'],
) {
  if (permission === 'public') return null;
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Problem('unauthenticated');
  const caller = await identify(ctx, token);
  if (permission !== 'account' && !can(caller.role, permission)) throw new Problem('forbidden');
  return caller;
}

function describeSender({ headers, ip }: FastifyRequest) {
  const deviceTime = headers[DEVICE_TIME_HEADER];
  return {
    ip,
    language: languageOf(headers['accept-language']),
    deviceTime: deviceTime ? (instant.safeParse(deviceTime).data ?? null) : null,
    // Browsers add this header themselves, and a page cannot take it off.
    fromBrowser: 'sec-fetch-site' in headers,
  };
}

async function runWrite(
  ctx: CallContext,
  name: string,
  handler: Write<CallContext, Input, unknown>,
  input: Input,
) {
  const receipt = receiptFor(ctx, name, input);
  const upload = ctx.upload && handler.prepareUpload ? await handler.prepareUpload(ctx.upload) : ctx.upload;
  return transact({ ...ctx, upload }, async (tx) => {
    const { result, isNew } = await runOnce(tx, receipt, () => handler.run(tx, input));
    return { answer: await handler.reply(tx, result as never), isNew };
  });
}

function addRoute(
  http: FastifyInstance,
  name: EndpointName,
  { features, newContext, identify }: RouteOptions,
) {
  const endpoint: Endpoint = contract[name];
  const [handler, second] = features.flatMap(({ routes }) => routes?.[name] ?? []) as Handler<
    CallContext,
    Input,
    unknown
  >[];
  if (!handler || second) throw new Error(`Exactly one feature must handle ${name}.`);
  const readInput = inputReader(endpoint);

  http.route({
    method: endpoint.method,
    url: API_PREFIX + fillPath(endpoint, (parameter) => `:${parameter}`),
    onSend: isKeptOnDevices(endpoint) ? [sendIfChanged] : [],
    async handler(request, response) {
      const base = newContext();
      const caller = await admit(base, request, endpoint, identify);
      const { input, upload } = await readInput(request);
      const ctx = { ...base, ...describeSender(request), caller, upload };
      const { answer, isNew } =
        typeof handler === 'function'
          ? { answer: await handler(ctx, input), isNew: true }
          : await runWrite(ctx, name, handler, input);
      response.header('cache-control', 'no-store');
      if (answer instanceof Download) {
        return response
          .headers({ 'content-type': endpoint.download, ...answer.headers })
          .send(answer.content);
      }
      // Parsing drops every column that the contract does not name.
      return response.code(isNew ? (endpoint.status ?? 200) : 200).send(endpoint.reply.parse(answer));
    },
  });
}

export function addRoutes(http: FastifyInstance, options: RouteOptions) {
  for (const name of Object.keys(contract) as EndpointName[]) addRoute(http, name, options);
}
