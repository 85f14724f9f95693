import type { Device } from '@keyround/app/src/domain/device';
import { createControls } from './controls';
import { movableLocation } from './movableLocation';
import { Panel } from './panel/Panel';
import { enlist } from './setting';
import { standInCamera } from './standInCamera';

/** A real device whose position, camera and NFC can be worked from a desk, and the panel that works them. */
export function withStandIns(real: Device) {
  const controls = createControls(real.serverUrl);
  void controls.lookAround();

  const device: Device = {
    ...real,
    location: movableLocation(real.location, real.clock, controls),
    camera: standInCamera(real.camera, controls),
    nfc: {
      ...real.nfc,
      state: async () => ((await real.nfc.state()) === 'off' ? 'off' : 'ready'),
      listen(listener) {
        const stops = [real.nfc.listen(listener), enlist(controls.readers.nfc, listener.onTag)];
        return () => stops.forEach((stop) => stop());
      },
    },
  };
  return { device, panel: <Panel controls={controls} place="edge" /> };
}
