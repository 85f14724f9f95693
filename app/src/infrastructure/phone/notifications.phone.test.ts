import * as System from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => {
  const methods =
    'setNotificationHandler setNotificationChannelAsync getPermissionsAsync scheduleNotificationAsync getDevicePushTokenAsync getLastNotificationResponse clearLastNotificationResponse addNotificationReceivedListener addNotificationResponseReceivedListener';
  return {
    ...Object.fromEntries(methods.split(' ').map((name) => [name, jest.fn()])),
    AndroidImportance: { MAX: 'max' },
    AndroidAudioUsage: { ALARM: 'alarm' },
  };
});

const sos = { id: 'alert', title: 'SOS', body: 'Car park', urgent: true, data: { alert: '1' } };

it('shows an SOS in the most urgent way, and nothing without consent', async () => {
  System.getPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  await createNotifications().show(sos);
  await createNotifications().show(sos);
  expect(System.scheduleNotificationAsync.mock.calls.flat()).toMatchObject([
    {
      content: { sound: 'alarm.wav', interruptionLevel: 'timeSensitive' },
      trigger: Platform.OS === 'android' ? { channelId: 'sos' } : null,
    },
  ]);
  expect(new Map(System.setNotificationChannelAsync.mock.calls).get('sos')?.importance).toBe(
    Platform.select({ android: 'max' }),
  );
  expect(System.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

it('reports the tap that started the app, once', () => {
  System.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: sos } } });
  System.clearLastNotificationResponse.mockImplementation(() =>
    System.getLastNotificationResponse.mockReturnValue(null),
  );
  const [notifications, listener] = [createNotifications(), jest.fn()];
  notifications.onTap(listener);
  notifications.onTap(listener);
  expect(listener.mock.calls).toEqual([[sos.data]]);
});

it("does not take the app's own notices for pushes", () => {
  const listener = jest.fn();
  createNotifications().onPush(listener);
  const [receive] = System.addNotificationReceivedListener.mock.lastCall;
  for (const trigger of [null, { channelId: 'sos' }, { type: 'push' }])
    receive({ request: { trigger, content: sos } });
  expect(listener).toHaveBeenCalledTimes(1);
});

it("gives the system's own token, or none in a build that has no push set-up", async () => {
  System.getDevicePushTokenAsync
    .mockResolvedValueOnce({ type: Platform.OS, data: 'abc' })
    .mockRejectedValueOnce(new Error('No Firebase app'));
  expect(await createNotifications().deviceToken()).toEqual({ platform: Platform.OS, token: 'abc' });
  expect(await createNotifications().deviceToken()).toBeNull();
});
