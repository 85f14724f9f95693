import { recordTypes } from '@keyround/core/api/recordTypes';
import type { PushReceiver } from '@keyround/core/push/pushService';
import { z } from 'zod';
import type { Api } from '../api/api';
import type { Notifications } from '../domain/notifications';

export const openable = z.object({ type: z.enum(recordTypes), id: z.guid() });

const payload = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  urgent: z.boolean(),
  opens: openable,
});

/** The device's half of the PushService. */
export const pushReceiver = (api: Api, notifications: Notifications): PushReceiver => ({
  register: async (token) => void (await api.call('registerPushToken', token)),
  onReceive: (handler) =>
    notifications.onPush((data) => {
      const received = payload.safeParse(data).data;
      if (received) handler(received);
    }),
});
