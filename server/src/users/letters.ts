import type { Language } from '@keyround/core/values/language';
import type { Context } from '../platform/context';
import type { Settings } from '../platform/settings';

/** The token stands after `#`, which browsers send to no server and put in no log. */
export const linkWith = (settings: Settings, token: string) => `${settings.PUBLIC_URL}/link#token=${token}`;

/** The language that the owner of this address has chosen, if it has an account. */
export async function languageAt({ db }: Context, email: string, otherwise: Language) {
  const account = await db
    .selectFrom('users')
    .select('language')
    .where('email', '=', email)
    .executeTakeFirst();
  return account?.language ?? otherwise;
}
