// Expo compiles this file alone, so the TypeScript that it imports needs a loader.
import 'tsx/cjs';
import { phoneConfig } from '@keyround/app/app.config';

export default () => ({ ...phoneConfig('../../app/assets'), name: 'Keyround Dev' });
