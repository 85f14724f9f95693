import { LINK_MINUTES } from '@keyround/core/auth/contract';
import { DAY_MS, MINUTE_MS } from '@keyround/core/values/time';
import type { Throttle } from '../platform/throttle';

// Those by e-mail count the address as typed, so one with no account is throttled just like one that has.
// Those by sender are wide, because a whole shift may share one network address.

export const wrongPasswords: Throttle = {
  name: 'wrong passwords',
  limit: 10,
  windowMs: 15 * MINUTE_MS,
  refusal: 'too_many_passwords',
};

export const wrongPasswordsFromOneSender: Throttle = {
  ...wrongPasswords,
  name: 'wrong passwords by sender',
  limit: 1000,
};

/** Apart from `wrongPasswords`, so that a stranger's guesses don't stop someone who is signed in. */
export const wrongCurrentPasswords: Throttle = { ...wrongPasswords, name: 'wrong current passwords' };

/** Without it, each new mail would buy five more guesses. */
export const codeTries: Throttle = {
  name: 'code tries',
  limit: 20,
  windowMs: DAY_MS,
  refusal: 'too_many_codes',
};

/** It lasts as long as a link does, so whoever meets it has a working link in their mailbox. */
export const unusedLinks: Throttle = {
  name: 'unused links',
  limit: 10,
  windowMs: LINK_MINUTES * MINUTE_MS,
  refusal: 'too_many_links',
};

export const linksFromOneSender: Throttle = {
  name: 'links by sender',
  limit: 3000,
  windowMs: 15 * MINUTE_MS,
};
