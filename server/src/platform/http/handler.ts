import { randomUUID } from 'node:crypto';

export interface Write<Ctx, Input, Answer> {
  run: (ctx: Ctx, input: Input) => Promise<unknown>;
  reply: (ctx: Ctx, result: never) => Answer | Promise<Answer>;
  /** Slow work on the uploaded file, done before the transaction takes a connection. */
  prepareUpload?: (bytes: Buffer) => Promise<Buffer>;
}

/** A plain function runs with no transaction and no receipt. */
export type Handler<Ctx, Input, Answer> =
  ((ctx: Ctx, input: Input) => Promise<Answer>) | Write<Ctx, Input, Answer>;

/** A write's result when it found its record there already, which makes a create answer 200. */
export class AlreadyStored<Result = string> {
  readonly result: Result;

  constructor(result: Result) {
    this.result = result;
  }
}

/** A write's result when it has the whole of its new record at hand, which spares reading it back. */
export class JustStored<Answer> {
  readonly record: Answer & { id: string };

  constructor(record: Answer & { id: string }) {
    this.record = record;
  }
}

/**
 * A write to one record. `run` returns the record's id, in a transaction and at most once per `client_id`;
 * `read` gives the reply, to replays too.
 */
export const writeRecord = <Ctx, Input, Answer>(
  run: (ctx: Ctx, input: Input) => Promise<string | AlreadyStored | JustStored<NoInfer<Answer>>>,
  read: (ctx: NoInfer<Ctx>, record: { id: string }) => Promise<Answer>,
): Write<Ctx, Input, Answer> => ({
  run,
  reply: (ctx, result: string | JustStored<Answer>) =>
    result instanceof JustStored ? result.record : read(ctx, { id: result }),
});

/** Any other write. What it returns, such as a count, is the reply and is kept for replays. */
export const write = <Ctx, Input, Answer>(
  run: (ctx: Ctx, input: Input) => Promise<Answer | AlreadyStored<Answer>>,
): Write<Ctx, Input, Answer> => ({
  run,
  reply: (_ctx, result: Answer) => result,
});

/** `client_id` becomes the record's id, so that queued writes can refer to it. */
export const newRecordId = (input: { client_id?: string }) => input.client_id ?? randomUUID();
