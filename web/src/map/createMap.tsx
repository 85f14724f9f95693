import { withPlanFallback, type StreetMapProps } from '@keyround/app/src/components/map/withPlanFallback';
import { useEffect, useEffectEvent, useState } from 'react';
import { GoogleMap } from './GoogleMap';
import { loadGoogleMaps } from './loadGoogleMaps';

export function createMap(serverUrl: string) {
  const keyAccepted = new AbortController();
  let loading: Promise<boolean> | undefined;

  async function isAvailable() {
    loading ??= loadGoogleMaps(serverUrl, () => keyAccepted.abort()).catch(() => {
      // The next map to open tries again.
      loading = undefined;
      return false;
    });
    return (await loading) && !keyAccepted.signal.aborted;
  }

  return withPlanFallback(function StreetMap(props: StreetMapProps) {
    const [ready, setReady] = useState(false);
    const reportFailure = useEffectEvent(props.onFailure);

    useEffect(() => {
      const fail = () => reportFailure();
      void isAvailable().then((available) => (available ? setReady(true) : fail()));
      keyAccepted.signal.addEventListener('abort', fail);
      return () => keyAccepted.signal.removeEventListener('abort', fail);
    }, []);

    return ready && <GoogleMap {...props} />;
  });
}
