import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../../domain/device';
import { useOnReturn } from '../../../hooks/useOnReturn';
import { useSession } from '../../../session/useSession';

const BUZZ_EVERY_MS = 2000;

/** Sounds and buzzes for as long as it is mounted. */
export function Alarm() {
  const { sounds, vibrate } = useDevice();
  useEffect(() => {
    const stop = sounds.startAlarm();
    const buzzing = setInterval(() => vibrate('error'), BUZZ_EVERY_MS);
    return () => {
      stop();
      clearInterval(buzzing);
    };
  }, [sounds, vibrate]);
  return null;
}

/** Mounted while one alert rings: tells the server once it is in sight, and clears its system notice afterwards. */
export function Ringing({ id }: { id: string }) {
  const { api } = useSession();
  const { notifications } = useDevice();
  const reportShown = () => void api.call('markAlertShown', { id }).catch(() => {});
  const reportIfInSight = useEffectEvent(() => AppState.currentState === 'active' && reportShown());
  useOnReturn(reportShown);
  useEffect(() => {
    reportIfInSight();
    return () => void notifications.dismiss(id);
  }, [notifications, id]);
  return null;
}
