import type { ErrorBody } from '@keyround/core/problems/problem';

/** The server's refusal, already worded in the reader's language. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}
