import { configureStore } from '@reduxjs/toolkit';
import { expect, test } from 'vitest';
import { deviceState, signedIn } from '../redux/deviceState';
import { followLinks, mailedLink } from './arrivals';

const at = '2027-01-12T14:00:00.000Z';

async function startedBy(url) {
  const store = configureStore({ reducer: deviceState.reducer });
  let open;
  const links = { first: () => Promise.resolve(url), watch: (listener) => (open = listener) };
  mailedLink.set(null);
  await followLinks({ links, clock: { now: () => at } }, store);
  return { store, open };
}

test.each(['keyround://', 'keyround:///', 'https://keyround.example.com:8443/'])(
  'a mailed link at %s gives its token, which is never stored',
  async (origin) => {
    const { store, open } = await startedBy(`${origin}link#token=first`);
    expect(mailedLink.get()).toEqual({ token: 'first' });
    open(`${origin}link#token=second`);
    expect(mailedLink.get()).toEqual({ token: 'second' });
    expect(store.getState().wanted).toBeNull();
  },
);

test('any other link waits for a visitor to sign in, and is left to the navigator for a member', async () => {
  const visitor = await startedBy('keyround://people?role=guard');
  expect(visitor.store.getState().wanted).toEqual({ path: '/people?role=guard', at });

  const member = await startedBy(null);
  member.store.dispatch(signedIn({ id: 'a guard', role: 'guard' }));
  member.open('keyround://people');
  expect(member.store.getState().wanted).toBeNull();
});
