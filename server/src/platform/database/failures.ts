import type { ProblemCode } from '@keyround/core/problems/catalogue';
import { Problem } from '@keyround/core/problems/problem';
import pg from 'pg';

export class DatabaseAway extends Error {}

// SQLSTATE codes and classes, from appendix A of the PostgreSQL manual.
const AWAY = /^(08|28|53|57|3D|25006|25P03|55000)/;
const LOST_A_RACE = /^40(001|P01)/;
const BAD_DATA = /^(22|54000)/;
const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const IN_FAILED_TRANSACTION = '25P02';

const sqlState = (error: unknown) => (error instanceof pg.DatabaseError ? (error.code ?? '') : '');

/** Of an error from the driver: anything but the server's verdict on the statement. */
export const isConnectionFailure = (error: unknown) =>
  !(error instanceof pg.DatabaseError) || AWAY.test(sqlState(error));

/** A prepared statement fails for good once the columns that it returns have changed. */
export const isOutdatedStatement = (error: unknown) =>
  error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';

export const followsAFailure = (error: unknown) => sqlState(error) === IN_FAILED_TRANSACTION;
export const lostARace = (error: unknown) => LOST_A_RACE.test(sqlState(error));
export const isBadData = (error: unknown) => BAD_DATA.test(sqlState(error));

export function problemOfDatabase(error: unknown, constraints: Record<string, ProblemCode>) {
  if (error instanceof DatabaseAway) return new Problem('unavailable');
  if (!(error instanceof pg.DatabaseError)) return undefined;
  const named = constraints[error.constraint ?? ''];
  if (named) return new Problem(named);
  if (error.code === UNIQUE_VIOLATION) return new Problem('conflict');
  if (error.code === FOREIGN_KEY_VIOLATION) return new Problem('not_found');
  return isBadData(error) ? new Problem('malformed') : undefined;
}
