import type { ProblemCode } from '@keyround/core/problems/catalogue';
import { Problem } from '@keyround/core/problems/problem';
import { languageOf } from '@keyround/core/values/language';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { problemOfDatabase } from '../database/failures';

function problemOfFastify({ statusCode = 500 }: FastifyError) {
  if (statusCode === 413) return new Problem('too_large');
  return new Problem(statusCode < 500 ? 'malformed' : 'internal');
}

/** Turns whatever was thrown into a reply from the catalogue. */
export const refuser =
  (constraints: Record<string, ProblemCode>) =>
  (error: Error, request: FastifyRequest, response: FastifyReply) => {
    const problem =
      error instanceof Problem
        ? error
        : (problemOfDatabase(error, constraints) ?? problemOfFastify(error as FastifyError));
    if (problem.status >= 500) request.log.error({ req: request, err: error }, 'request failed');
    void response
      .code(problem.status)
      .type('application/json')
      .send({ error: problem.body(languageOf(request.headers['accept-language'])) });
  };
