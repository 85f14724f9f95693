import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from '../../App';
import type { Device } from '../domain/device';
import { connectApi } from './httpApi';

/** Starts the app on a device, with whatever the entry point draws over it. */
export function launch(device: Device, overlay?: ReactNode) {
  registerRootComponent(() => (
    <>
      <App device={device} connect={connectApi} />
      {overlay}
    </>
  ));
}
