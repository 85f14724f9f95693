import { Problem, type ErrorBody } from '@keyround/core/problems/problem';
import type { Language } from '@keyround/core/values/language';
import { ApiError } from './apiError';

/** What to tell a person about anything that a call or a rule threw. */
export function explainFailure(error: unknown, language: Language): ErrorBody {
  if (error instanceof ApiError) return error.body;
  return (error instanceof Problem ? error : new Problem('unexpected')).body(language);
}

/** The server read the request and said no, so sending it again unchanged won't help. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status < 500 && error.status !== 401 && error.status !== 429;

export const isUnreachable = (error: unknown) => error instanceof Problem && error.code === 'unreachable';

export const wasSavedDifferently = (error: unknown) =>
  error instanceof ApiError && error.body.code === 'client_id_reused';
