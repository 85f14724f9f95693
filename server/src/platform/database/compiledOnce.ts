import type { Role } from '@keyround/core/access/roles';
import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Context, MemberContext } from '../context';
import type { Viewing } from '../scope';
import { idList } from './conditions';
import type { Database } from './connect';

/** What stands for each value while a statement is built. Being SQL, it can't be mistaken for the value itself. */
export type Blanks<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };
type Query<Row> = { compile(db: Database): CompiledQuery<Row> };

class Blank {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

/**
 * For the statements of the busiest writes, where building one costs more than running it. Every call must name the
 * same values.
 */
export function compiledOnce<Values extends object, Row>(
  build: (db: Database, blanks: Blanks<Values>) => Query<Row>,
) {
  let compiled: CompiledQuery<Row> | undefined;
  function compile(db: Database, values: Values) {
    const blanks = Object.keys(values).map((name) => [name, sql.val(new Blank(name))]);
    return build(db, Object.fromEntries(blanks) as Blanks<Values>).compile(db);
  }
  return async ({ db }: Pick<Context, 'db'>, values: Values) => {
    compiled ??= compile(db, values);
    const parameters = compiled.parameters.map((each) =>
      each instanceof Blank ? values[each.name as keyof Values] : each,
    );
    const { sql: text, query, queryId } = compiled;
    return (await db.executeQuery<Row>({ sql: text, query, queryId, parameters })).rows;
  };
}

type Asker = { callerId: string; orgId: string; siteIds: string[]; now: string };

/** The same for one that depends on who asks. */
export function compiledPerRole<Values extends object, Row>(
  build: (ctx: Viewing, blanks: Blanks<Values>) => Query<Row>,
) {
  const statementFor = (role: Role) =>
    compiledOnce<Asker & Values, Row>((db, blanks) => {
      const { callerId: id, orgId, siteIds, now } = blanks as Blanks<Asker>;
      return build({ db, now, caller: { role, id, orgId, siteIds: idList(siteIds) } }, blanks);
    });
  const byRole: Partial<Record<Role, ReturnType<typeof statementFor>>> = {};
  return (ctx: MemberContext, values: Values) => {
    const { role, id: callerId, orgId, siteIds } = ctx.caller;
    return (byRole[role] ??= statementFor(role))(ctx, { callerId, orgId, siteIds, now: ctx.now, ...values });
  };
}
