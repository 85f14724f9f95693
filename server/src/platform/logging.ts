import { SECOND_MS } from '@keyround/core/values/time';
import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import pg from 'pg';
import type { Settings } from './settings';

const SLOW_REQUEST_MS = SECOND_MS;
/** The classes of PostgreSQL error whose messages quote the values at fault. */
const QUOTES_VALUES = /^(22|23|P0)/;
/** A mail server's refusal may repeat the recipient, or a link in the mail. */
const ADDRESS_OR_LINK = /[@?#]|:\/\//;
const MAX_CAUSES = 4;

const withoutAddresses = (text: string) =>
  text.replace(/\S+/g, (word) => (ADDRESS_OR_LINK.test(word) ? '[hidden]' : word));

/** Names what may be logged: errors also carry rows, statements' values, envelopes and replies. */
export function describeError(thrown: unknown, causesLeft = MAX_CAUSES) {
  const error: NodeJS.ErrnoException = thrown instanceof Error ? thrown : new Error(String(thrown));
  const { code, cause } = error;
  const described: { type: string; message: string; stack: string; [more: string]: unknown } = {
    type: error.constructor.name,
    code,
    message: withoutAddresses(error.message),
    stack: (error.stack?.replace(error.message, '').match(/^ +at .*/gm) ?? []).join('\n'),
  };
  if (error instanceof pg.DatabaseError) {
    const { table, column, constraint, routine } = error;
    Object.assign(described, { table, column, constraint, routine });
    if (QUOTES_VALUES.test(code ?? '')) described.message = 'PostgreSQL refused a value';
  }
  if (cause && causesLeft > 0) described.cause = describeError(cause, causesLeft - 1);
  return described;
}

/** The route's pattern and never its URL, which may hold a poster's code, a private link or a search. */
const describeRequest = ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url });

export const loggerOptions = ({ LOG_LEVEL }: Settings) => ({
  level: LOG_LEVEL,
  serializers: { err: (error: unknown) => describeError(error), req: describeRequest },
});

/** One line for each request, and none of Fastify's own that quote the URL. */
export class RequestLog extends LogController {
  override incomingRequest() {}

  override requestCompleted(err: Error | null | undefined, req: FastifyRequest, response: FastifyReply) {
    const ms = Math.round(response.elapsedTime);
    const level = err || ms >= SLOW_REQUEST_MS ? 'info' : 'debug';
    req.log[level]({ req, status: response.statusCode, ms, err: err ?? undefined }, 'request answered');
  }

  override replyAlreadySent(_error: Error, req: FastifyRequest) {
    req.log.warn({ req }, 'a request was answered twice');
  }

  override headersAlreadySent(error: Error, req: FastifyRequest) {
    this.replyAlreadySent(error, req);
  }
}
