import { DAY_MS, MINUTE_MS } from '@keyround/core/values/time';
import { Actor } from '@keyround/dev/server/actor';
import { tokenIn } from '@keyround/dev/server/mailbox';
import { startStage } from '@keyround/dev/server/stage';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { newEmail } from '@keyround/test/support/testServer';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

const server = await serverForFile();
const { visitor, clock } = server;
const password = 'correct horse';

const times = (count, call) => Promise.all(Array.from({ length: count }, (_, n) => call(n)));
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedTo(email) {
  await visitor.call('sendMagicLink', { email });
  const mail = await server.mailbox.take(email.trim().toLowerCase());
  return { mail, token: tokenIn(mail), code: /: (\d{6})$/m.exec(mail.text)[1] };
}

async function withPassword() {
  const person = await server.newcomer();
  await person.call('setPassword', { password });
  return person;
}

describe('by mail', () => {
  test('four simultaneous uses of one link sign in once, and looking at it uses nothing up', async () => {
    const email = newEmail();
    const { token, code } = await mailedTo(` ${email.toUpperCase()} `);
    expect(await visitor.call('describeLink', { token })).toEqual({ purpose: 'sign_in', email });
    const outcomes = await times(4, () => visitor.outcome('verifySignIn', { token }));
    expect(outcomes.sort()).toEqual(['200', ...Array(3).fill('401 link_not_valid')]);
    expect(await visitor.outcome('verifySignIn', { email, code })).toBe('401 code_not_valid');
  });

  test('only the codes of the three newest mails count', async () => {
    const email = newEmail();
    const codes = [];
    while (codes.length < 4) codes.push((await mailedTo(email)).code);
    expect(await visitor.outcome('verifySignIn', { email, code: codes[0] })).toBe('401 code_not_valid');
    expect(await visitor.outcome('verifySignIn', { email, code: codes[1] })).toBe('200');
  });

  test('a link and its code are stored hashed, and last 15 minutes', async () => {
    const email = newEmail();
    const { token, code } = await mailedTo(email);
    const { rows } =
      await sql`select encode(token_hash || code_hash, 'escape') as kept from sign_in_links where email = ${email}`.execute(
        server.db,
      );
    expect(rows[0].kept).not.toMatch(new RegExp(`${token}|${code}`));
    clock.advance(15 * MINUTE_MS);
    expect(await visitor.outcome('verifySignIn', { token })).toBe('401 link_not_valid');
    expect(await visitor.outcome('verifySignIn', { email, code })).toBe('401 code_not_valid');
  });

  test.each([
    [4, '200'],
    [5, '401 code_not_valid'],
  ])('after %i wrong codes the right one gives %s', async (wrong, outcome) => {
    const email = newEmail();
    const { code } = await mailedTo(email);
    await times(wrong, () => visitor.outcome('verifySignIn', { email, code: otherThan(code) }));
    expect(
      await visitor.outcome('verifySignIn', { email, code: `${code.slice(0, 3)} ${code.slice(3)}` }),
    ).toBe(outcome);
  });

  test('new mails buy no more than twenty guesses a day, and the link still works', async () => {
    const email = newEmail();
    await times(20, () => visitor.outcome('verifySignIn', { email, code: '123456' }));
    const { token, code } = await mailedTo(email);
    expect(await visitor.outcome('verifySignIn', { email, code })).toBe('429 too_many_codes');
    expect(await visitor.outcome('verifySignIn', { token })).toBe('200');
  });

  test('a mailbox gets ten unused links at most, whether or not it has an account', async () => {
    for (const email of [newEmail(), (await server.newcomer()).email]) {
      const outcomes = await times(11, () => visitor.outcome('sendMagicLink', { email }));
      expect(outcomes.sort()).toEqual([...Array(10).fill('202'), '429 too_many_links']);
      await visitor.call('verifySignIn', { token: tokenIn(await server.mailbox.take(email)) });
      expect(await visitor.outcome('sendMagicLink', { email })).toBe('202');
    }
  });

  test('the mail is in the language that its reader chose, whoever asks', async () => {
    const person = await server.newcomer();
    await person.call('editMe', { language: 'es' });
    const { mail } = await mailedTo(person.email);
    expect(mail.subject).toBe('Inicia sesión en Keyround');
    expect(mail.html).toContain('<html lang="es">');
    // The mailbox puts a picture that came with the mail in the place of its `cid:` address.
    expect(mail.html).toContain('<img src="data:image/png;base64,');
  });
});

describe('by password', () => {
  test('a wrong password, an account without one and an unknown address look alike, throttled or not', async () => {
    const addresses = [(await withPassword()).email, (await server.newcomer()).email, newEmail()];
    const [wrong, ...others] = await Promise.all(
      addresses.map(async (email) => {
        const replies = await times(12, () => visitor.send('signIn', { email, password: 'a guess' }));
        return replies.map(({ status, body }) => ({ status, body })).sort((a, b) => a.status - b.status);
      }),
    );
    expect(wrong.map(({ status }) => status)).toEqual([...Array(10).fill(401), 429, 429]);
    expect(others).toEqual([wrong, wrong]);
  });

  test('the throttle is shared by instances, blocks nothing but passwords, and lapses', async () => {
    const person = await withPassword();
    const { email } = person;
    await times(10, () => visitor.send('signIn', { email, password: 'a guess' }));
    const { DATABASE_URL, FILES_DIR, TOKEN_SECRET, SMTP_URL } = server.settings;
    const second = await startStage(clock.now(), { DATABASE_URL, FILES_DIR, TOKEN_SECRET, SMTP_URL });
    const atSecond = await second.visitor.outcome('signIn', { email, password });
    await second.stop();
    expect(atSecond).toBe('429 too_many_passwords');

    expect(await person.outcome('getMe')).toBe('200');
    expect(await visitor.outcome('verifySignIn', { token: (await mailedTo(email)).token })).toBe('200');
    expect(await visitor.outcome('signIn', { email: (await withPassword()).email, password })).toBe('200');
    clock.advance(15 * MINUTE_MS);
    expect(await visitor.outcome('signIn', { email, password })).toBe('200');
  });

  test('a shift behind one network address meets no throttle', async () => {
    const { email } = await withPassword();
    const slips = await times(40, () => visitor.outcome('signIn', { email: newEmail(), password }));
    const signIns = await times(20, () => visitor.outcome('signIn', { email, password }));
    expect(new Set([...slips, ...signIns])).toEqual(new Set(['401 wrong_credentials', '200']));
  });

  test('changing it needs the current one, except just after signing in by mail, and signs other devices out', async () => {
    const person = await withPassword();
    const { email } = person;
    const byPassword = new Actor(server.url, await visitor.call('signIn', { email, password }));
    expect(await byPassword.outcome('setPassword', { password: 'another one' })).toBe(
      '422 wrong_current_password',
    );
    clock.advance(15 * MINUTE_MS);
    await person.call('setPassword', { password: 'second caf\u00e9' });
    expect(await byPassword.outcome('getMe')).toBe('401 unauthenticated');

    clock.advance(1000);
    expect(await person.call('getSignInState')).toEqual({
      has_password: true,
      needs_current_password: true,
      sessions: 1,
    });
    expect(await person.outcome('setPassword', { password })).toBe('422 wrong_current_password');
    for (let attempt = 0; attempt < 2; attempt++)
      await person.call('setPassword', { password, current_password: 'second cafe\u0301' });
    expect(await visitor.outcome('signIn', { email, password })).toBe('200');
  });
});

describe('a session', () => {
  const refresh = ({ refresh_token }) => visitor.call('refreshTokens', { refresh_token });

  test('keeps a refresh token until its successor is used, and lasts 90 idle days', async () => {
    const { tokens, id } = await server.newcomer();
    await refresh(tokens);
    const latest = await refresh(await refresh(tokens));
    expect(await visitor.outcome('refreshTokens', tokens)).toBe('401 unauthenticated');

    clock.advance(89 * DAY_MS);
    const renewed = await refresh(latest);
    clock.advance(89 * DAY_MS);
    await server.sweep('dropExpiredSessions');
    const last = await refresh(renewed);
    clock.advance(90 * DAY_MS);
    expect(await visitor.outcome('refreshTokens', last)).toBe('401 unauthenticated');
    await server.sweep('dropExpiredSessions');
    expect(await server.db.selectFrom('sessions').select('id').where('user_id', '=', id).execute()).toEqual(
      [],
    );
  });

  test('ends alone on signing out, and with all the others on signing out everywhere', async () => {
    const first = await withPassword();
    const [second, third] = await times(
      2,
      async () => new Actor(server.url, await visitor.call('signIn', { email: first.email, password })),
    );
    await visitor.call('signOut', first.tokens);
    expect([await first.outcome('getMe'), await second.outcome('getMe')]).toEqual([
      '401 unauthenticated',
      '200',
    ]);
    await second.call('signOutEverywhere');
    for (const device of [second, third]) expect(await device.outcome('getMe')).toBe('401 unauthenticated');
  });
});
