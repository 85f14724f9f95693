import { launch } from '@keyround/app/src/infrastructure/launch';
import { createBrowserDevice } from '@keyround/web/src/browserDevice';
import { withStandIns } from '../device/withStandIns';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL as string | undefined;
if (!serverUrl) throw new Error('Start this with `npm run dev`, or set EXPO_PUBLIC_SERVER_URL.');

const { device, panel } = withStandIns(createBrowserDevice(serverUrl));
launch(device, panel);
