import { contract, type EndpointName } from '@keyround/core/api/contract';
import { API_PREFIX, DEVICE_TIME_HEADER, fillPath, type Endpoint } from '@keyround/core/api/endpoint';
import { instant } from '@keyround/core/api/inputs';
import { languageOf } from '@keyround/core/values/language';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
import { z } from 'zod';
import type { Account, RequestContext } from '../context';
import { transact } from '../database/transact';
import { createAdmission, type RouteOptions } from './admission';
import { isKeptOnDevices, sendIfChanged } from './conditionalReads';
import { Download } from './download';
import type { Handler, Write } from './handler';
import { JsonText } from './jsonText';
import { addressOf } from './rateLimit';
import { receiptFor, runOnce } from './receipts';
import { inputReader } from './requestInput';

type CallContext = RequestContext & { caller: Account | null };
type Input = { client_id?: string };

interface Plumbing extends RouteOptions {
  admitTo: Awaited<ReturnType<typeof createAdmission>>;
  inUploadTurn: LimitFunction;
}

function describeSender(request: FastifyRequest) {
  const { headers } = request;
  const deviceTime = headers[DEVICE_TIME_HEADER];
  return {
    ip: addressOf(request),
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
  if (ctx.upload && handler.prepareUpload) ctx.upload = await handler.prepareUpload(ctx.upload);
  return transact(ctx, async (tx) => {
    const { result, isNew } = await runOnce(tx, receipt, () => handler.run(tx, input));
    return { answer: await handler.reply(tx, result as never), isNew };
  });
}

function addRoute(
  http: FastifyInstance,
  name: EndpointName,
  { features, newContext, admitTo, inUploadTurn }: Plumbing,
) {
  const endpoint: Endpoint = contract[name];
  const [handler, second] = features.flatMap(({ routes }) => routes?.[name] ?? []) as Handler<
    CallContext,
    Input,
    unknown
  >[];
  if (!handler || second) throw new Error(`Exactly one feature must handle ${name}.`);
  const readInput = inputReader(endpoint);
  let compiledReply: z.ZodType | undefined;

  http.route({
    method: endpoint.method,
    url: API_PREFIX + fillPath(endpoint, (parameter) => `:${parameter}`),
    onSend: isKeptOnDevices(endpoint) ? [sendIfChanged] : [],
    onRequest: admitTo(name),
    async handler(request, response) {
      const base = { caller: request.caller, ...newContext(), ...describeSender(request), log: request.log };
      const { input, upload } = await readInput(request);
      const ctx = Object.assign(base, { upload });
      const inTurn = <Result>(work: () => Promise<Result>) => (upload ? inUploadTurn(work) : work());
      const { answer, isNew } =
        typeof handler === 'function'
          ? { answer: await handler(ctx, input), isNew: true }
          : await inTurn(() => runWrite(ctx, name, handler, input));
      response.header('cache-control', 'no-store');
      if (answer instanceof Download) {
        return response
          .headers({ 'content-type': endpoint.download, ...answer.headers })
          .send(answer.content);
      }
      if (answer instanceof JsonText)
        return response.type('application/json; charset=utf-8').send(answer.text);
      compiledReply ??= z.compile(endpoint.reply);
      // Parsing drops every column that the contract does not name.
      return response.code(isNew ? (endpoint.status ?? 200) : 200).send(compiledReply.parse(answer));
    },
  });
}

export async function addRoutes(http: FastifyInstance, options: RouteOptions) {
  const admitTo = await createAdmission(http, options);
  // An upload holds its connection while the file is stored. If the store hangs, the other half still carry an SOS.
  const inUploadTurn = pLimit(Math.floor(options.newContext().settings.DATABASE_POOL_SIZE / 2));
  const plumbing = { ...options, admitTo, inUploadTurn };
  for (const name of Object.keys(contract) as EndpointName[]) addRoute(http, name, plumbing);
}
