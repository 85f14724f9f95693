import type { Consent } from '@keyround/app/src/domain/consent';
import type { NoticeData, Notifications } from '@keyround/app/src/domain/notifications';

function currentConsent(): Consent {
  if (!window.isSecureContext || !('Notification' in window)) return 'unavailable';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

const worker = () => navigator.serviceWorker?.getRegistration();

export function createNotifications(): Notifications {
  const tapListeners = new Set<(data: NoticeData) => void>();
  const shown = new Map<string, Notification>();
  const reportTap = (data: NoticeData) => tapListeners.forEach((listener) => listener(data));

  navigator.serviceWorker?.addEventListener(
    'message',
    ({ data }: MessageEvent<{ tappedNotice?: NoticeData } | null>) => {
      if (data?.tappedNotice) reportTap(data.tappedNotice);
    },
  );

  return {
    consent: () => Promise.resolve(currentConsent()),
    async askConsent() {
      if (currentConsent() === 'unasked') await Notification.requestPermission();
      return currentConsent();
    },
    async show({ id, title, body, urgent, data }) {
      if (currentConsent() !== 'granted') return;
      const options = {
        body,
        data,
        tag: id,
        icon: '/icons/tile-192.png',
        requireInteraction: urgent,
        // Or a notice that replaces an earlier one, as each re-sent SOS does, would arrive unannounced.
        renotify: true,
      };
      try {
        const notice = new Notification(title, options);
        notice.onclick = () => {
          window.focus();
          notice.close();
          reportTap(data);
        };
        notice.onclose = () => shown.get(id) === notice && shown.delete(id);
        shown.set(id, notice);
      } catch {
        // Phones' browsers show notices only through the service worker, which posts taps back.
        await (await worker())?.showNotification(title, options);
      }
    },
    async dismiss(id) {
      if (currentConsent() !== 'granted') return;
      shown.get(id)?.close();
      (await (await worker())?.getNotifications({ tag: id }))?.forEach((notice) => notice.close());
    },
    onTap(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    onPush: () => () => undefined,
    deviceToken: () => Promise.resolve(null),
  };
}
