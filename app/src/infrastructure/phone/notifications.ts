import { SECOND_MS } from '@keyround/core/values/time';
import * as System from 'expo-notifications';
import { Platform } from 'react-native';
import type { DeviceToken, Notifications } from '../../domain/notifications';
import { textsOf } from '../../i18n/i18n';
import { consentOf } from './consent';

const ALARM_SOUND = 'alarm.wav';
/** With no network, iOS neither gives a token nor fails. */
const TOKEN_WAIT_MS = 20 * SECOND_MS;

/** Android drops a notice whose channel is missing. Repeating this renames the channels in today's language. */
async function prepareChannels() {
  if (Platform.OS !== 'android') return;
  const t = textsOf('device');
  await System.setNotificationChannelAsync('updates', {
    name: t('channel.updates'),
    importance: System.AndroidImportance.DEFAULT,
  });
  await System.setNotificationChannelAsync('sos', {
    name: t('channel.sos'),
    importance: System.AndroidImportance.MAX,
    sound: ALARM_SOUND,
    // The alarm volume is heard on a silenced phone.
    audioAttributes: { usage: System.AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 600, 200, 600, 200, 600],
  });
}

async function askForToken(): Promise<DeviceToken> {
  const token = await System.getDevicePushTokenAsync();
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(token.data) };
}

export function createNotifications(): Notifications {
  // Without a handler, nothing is shown while the app is open.
  System.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    consent: () => System.getPermissionsAsync().then(consentOf),
    async askConsent() {
      // Android 13 shows no prompt until a channel exists.
      await prepareChannels();
      return consentOf(await System.requestPermissionsAsync());
    },
    async show({ id, title, body, urgent, data }) {
      if (!(await System.getPermissionsAsync()).granted) return;
      await prepareChannels();
      await System.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data,
          sound: urgent ? ALARM_SOUND : true,
          interruptionLevel: urgent ? 'timeSensitive' : 'active',
        },
        trigger: Platform.OS === 'android' ? { channelId: urgent ? 'sos' : 'updates' } : null,
      });
    },
    dismiss: (id) => System.dismissNotificationAsync(id),
    onTap(listener) {
      function report(response: System.NotificationResponse | null) {
        if (!response) return;
        // Or the next listener, after a sign-in, would open the same record again.
        System.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }
      const subscription = System.addNotificationResponseReceivedListener(report);
      report(System.getLastNotificationResponse());
      return () => subscription.remove();
    },
    onPush(listener) {
      const subscription = System.addNotificationReceivedListener(({ request: { trigger, content } }) => {
        // The app's own notices arrive here too.
        if (trigger && 'type' in trigger && trigger.type === 'push') listener(content.data ?? {});
      });
      return () => subscription.remove();
    },
    async deviceToken() {
      await prepareChannels();
      return new Promise((resolve) => {
        const timer = setTimeout(() => resolve(null), TOKEN_WAIT_MS);
        // Android rejects when the build has no Firebase file.
        askForToken()
          .then(resolve, () => resolve(null))
          .finally(() => clearTimeout(timer));
      });
    },
  };
}
