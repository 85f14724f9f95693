import { launch } from '@keyround/app/src/infrastructure/launch';
import { createBrowserDevice } from '@keyround/web/src/browserDevice';
import { withStandIns } from '../device/withStandIns';

const serverUrl: unknown = process.env.EXPO_PUBLIC_SERVER_URL;
if (typeof serverUrl !== 'string')
  throw new Error('Start this with `npm run dev`, or set EXPO_PUBLIC_SERVER_URL.');

const { device, panel } = withStandIns(createBrowserDevice(serverUrl));
launch(device, panel);
