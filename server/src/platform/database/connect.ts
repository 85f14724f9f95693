import { Kysely, PostgresDialect, PostgresQueryCompiler } from 'kysely';
import type pg from 'pg';
import { connectionsOf, type Connection } from './connection';
import { followsAFailure } from './failures';
import type { DB } from './schema.generated';

const compiler = new PostgresQueryCompiler();

class Dialect extends PostgresDialect {
  // Each transaction has a dialect of its own, and a compiler is slow to make.
  override createQueryCompiler() {
    return compiler;
  }
}

const lending = (query: Connection['query']) => () => Promise.resolve({ query, release() {} });

export class Database extends Kysely<DB> {
  readonly #connect: () => Promise<Connection>;

  constructor(connect: () => Promise<Connection>, end = () => Promise.resolve()) {
    // Kysely's type also has a cursor's query, for streaming, which nothing here does.
    super({ dialect: new Dialect({ pool: { connect: connect as never, end } }) });
    this.#connect = connect;
  }

  /** Starts the work once it has a connection to itself. */
  async onOneConnection<Result>(work: (db: Database) => Promise<Result>) {
    const { query, release } = await this.#connect();
    try {
      return await work(new Database(lending(query)));
    } finally {
      release();
    }
  }

  /** Like `transaction()`, but statements need not wait for each other's answers. They run in the order started. */
  async pipelinedTransaction<Result>(work: (db: Database) => Promise<Result>) {
    const { query, release } = await this.#connect();
    let isOver = false;
    let failure: unknown;
    const withFirstCause = (error: unknown) => {
      throw (failure = followsAFailure(error) ? failure : error);
    };
    const whileOpen: Connection['query'] = (text, values) =>
      isOver
        ? Promise.reject(new Error('The transaction is over.'))
        : query(text, values).catch(withFirstCause);
    try {
      const [, result] = await Promise.all([query('begin'), work(new Transaction(lending(whileOpen)))]);
      isOver = true;
      // PostgreSQL answers so when the work has swallowed a statement's failure.
      if ((await query('commit')).command === 'ROLLBACK') throw failure;
      release();
      return result;
    } catch (error) {
      isOver = true;
      await query('rollback').then(
        () => release(),
        () => release(true),
      );
      throw error;
    }
  }
}

class Transaction extends Database {
  override get isTransaction() {
    return true;
  }
}

export const createDatabase = (pool: pg.Pool) => new Database(connectionsOf(pool), () => pool.end());
