import { launch } from '@keyround/app/src/infrastructure/launch';
import { createBrowserDevice } from './src/browserDevice';
import { keepAppOffline } from './src/updates';

launch({ ...createBrowserDevice(window.location.origin), updates: keepAppOffline() });
