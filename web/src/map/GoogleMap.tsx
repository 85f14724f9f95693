import { cornersOf } from '@keyround/app/src/components/map/extent';
import { sceneOf } from '@keyround/app/src/components/map/scene';
import { useFraming } from '@keyround/app/src/components/map/useFraming';
import { MARGIN_PX } from '@keyround/app/src/components/map/viewport';
import type { StreetMapProps } from '@keyround/app/src/components/map/withPlanFallback';
import { useTheme } from '@keyround/app/src/theme/useTheme';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { drawShapes } from './drawShapes';
import { GoogleMark } from './GoogleMark';

const options: google.maps.MapOptions = {
  center: { lat: 20, lng: 0 },
  zoom: 1,
  disableDefaultUI: true,
  zoomControl: true,
  clickableIcons: false,
  gestureHandling: 'cooperative',
};

export function GoogleMap(props: StreetMapProps) {
  const theme = useTheme();
  const [map, setMap] = useState<google.maps.Map | null>(null);
  const { extent, place } = useFraming(props);
  const scene = sceneOf(props, theme);

  // A map takes its colours only when it is made.
  const colorScheme = theme.scheme === 'dark' ? 'DARK' : 'LIGHT';
  const mount = useCallback(
    (element: HTMLDivElement | null) =>
      setMap(element && new google.maps.Map(element, { ...options, colorScheme })),
    [colorScheme],
  );

  const reportLoaded = useEffectEvent(props.onLoaded);
  const reportTap = useEffectEvent(place);
  useEffect(() => {
    const listeners = [
      map?.addListener('tilesloaded', () => reportLoaded()),
      map?.addListener(
        'click',
        ({ latLng }: google.maps.MapMouseEvent) => latLng && reportTap(latLng.toJSON()),
      ),
    ];
    return () => listeners.forEach((listener) => listener?.remove());
  }, [map]);

  const frame = useEffectEvent(() => {
    if (!extent) return;
    const { southWest, northEast } = cornersOf(extent);
    map?.fitBounds(
      { south: southWest.lat, west: southWest.lng, north: northEast.lat, east: northEast.lng },
      MARGIN_PX,
    );
  });
  const framing = JSON.stringify(extent);
  useEffect(() => frame(), [map, framing]);

  const draw = useEffectEvent(() => (map ? drawShapes(map, scene) : undefined));
  const shapes = JSON.stringify([scene.discs, scene.lines]);
  useEffect(() => draw(), [map, shapes]);

  return (
    <>
      <div
        key={colorScheme}
        ref={mount}
        role="group"
        aria-label={props.accessibilityLabel}
        style={{ flex: 1 }}
      />
      {map && scene.marks.map((mark) => <GoogleMark key={mark.key} map={map} mark={mark} />)}
    </>
  );
}
