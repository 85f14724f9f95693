import type { Context } from '../platform/context';
import { notFound } from '../platform/database/conditions';

export const readOrganization = ({ db }: Context, { id }: { id: string }) =>
  db.selectFrom('organizations').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
