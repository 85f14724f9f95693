import { withPlanFallback, type StreetMapProps } from '@keyround/app/src/components/map/withPlanFallback';
import { useEffect, useEffectEvent, useState } from 'react';
import type * as GoogleMaps from './googleMaps';

export function createMap(serverUrl: string) {
  const keyAccepted = new AbortController();
  let loading: Promise<typeof GoogleMaps | undefined> | undefined;

  async function load() {
    const maps = await import('./googleMaps');
    return (await maps.loadGoogleMaps(serverUrl, () => keyAccepted.abort())) ? maps : undefined;
  }

  async function ifAvailable() {
    // After a failure, the next map to open tries again.
    const maps = await (loading ??= load().catch(() => (loading = undefined)));
    return keyAccepted.signal.aborted ? undefined : maps;
  }

  return withPlanFallback(function StreetMap(props: StreetMapProps) {
    const [maps, setMaps] = useState<typeof GoogleMaps>();
    const reportFailure = useEffectEvent(props.onFailure);

    useEffect(() => {
      const fail = () => reportFailure();
      void ifAvailable().then((available) => (available ? setMaps(available) : fail()));
      keyAccepted.signal.addEventListener('abort', fail);
      return () => keyAccepted.signal.removeEventListener('abort', fail);
    }, []);

    return maps && <maps.GoogleMap {...props} />;
  });
}
