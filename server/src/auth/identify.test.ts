import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';
import { identify } from './identify';

const server = await serverForFile();

test('tokens that arrive together each get their own answer', async () => {
  const { admin, add } = await server.organization();
  const [guard, signedOut] = [await add('guard'), await add('guard')];
  await server.visitor.call('signOut', signedOut.tokens);

  const ask = ({ tokens }, now = server.clock.now()) =>
    identify({ ...server, now }, tokens.access_token).then(
      ({ id, role }) => `${role} ${id}`,
      ({ code }) => code,
    );
  const answers = [
    ask(guard),
    ask(signedOut),
    ask(admin),
    ask(guard),
    ask(admin, '2027-02-01T00:00:00.000Z'),
  ];

  expect(await Promise.all(answers)).toEqual([
    `guard ${guard.id}`,
    'unauthenticated',
    `admin ${admin.id}`,
    `guard ${guard.id}`,
    'unauthenticated',
  ]);
});
