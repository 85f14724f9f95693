import { launch } from '@keyround/app/src/infrastructure/launch';
import { createBrowserDevice } from './src/browserDevice';

launch(createBrowserDevice(window.location.origin));
