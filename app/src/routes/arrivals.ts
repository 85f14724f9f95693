import type { Device } from '../domain/device';
import { chose, type DeviceState } from '../redux/deviceState';
import { createSignal } from '../utils/signal';
import type { Store } from '@reduxjs/toolkit';

/** The token of a mailed link that waits to be confirmed. It is never stored. */
export const mailedLink = createSignal<{ token: string; isUsed?: boolean } | null>(null);

const ORIGIN = /^(https?:\/\/[^/]+|keyround:\/\/)\/?/;

/** Takes the token from a mailed link, and remembers any other link for as long as nobody can open it. */
export async function followLinks({ links, clock }: Device, store: Store<DeviceState>) {
  function arrive(url: string | null) {
    const [path = '/', token] = (url ?? '/').replace(ORIGIN, '/').split('#token=');
    const { me, wanted } = store.getState();
    if (path === '/link') mailedLink.set(token ? { token } : null);
    else if (path !== '/' && !token && (wanted || !me?.role))
      store.dispatch(chose({ wanted: { path, at: clock.now() } }));
  }
  links.watch(arrive);
  arrive(await links.first());
}
