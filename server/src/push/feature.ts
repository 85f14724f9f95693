import type { Feature } from '../platform/feature';
import { write } from '../platform/http/handler';
import { registerPushToken } from './registerPushToken';
import { sendPush } from './sendPush';

export const push: Feature = {
  routes: { registerPushToken: write(registerPushToken) },
  jobs: { sendPush },
};
