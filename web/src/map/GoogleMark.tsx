import { MapMark } from '@keyround/app/src/components/map/MapMark';
import type { SceneMark } from '@keyround/app/src/components/map/scene';
import { useEffect, useRef } from 'react';

type Props = { map: google.maps.Map; mark: SceneMark };

/** Our own mark in an overlay, because Google's markers need a map id from its console. */
export function GoogleMark({ map, mark }: Props) {
  const holder = useRef<HTMLDivElement>(null);
  const { lat, lng } = mark.at;

  useEffect(() => {
    const element = holder.current;
    if (!element) return;
    const overlay = new google.maps.OverlayView();
    const anchor = document.createElement('div');
    anchor.append(element);
    overlay.onAdd = () => overlay.getPanes()?.markerLayer.append(anchor);
    overlay.onRemove = () => anchor.remove();
    overlay.draw = () => {
      const pixel = overlay.getProjection().fromLatLngToDivPixel({ lat, lng });
      if (pixel)
        anchor.style.cssText = `position: absolute; left: ${pixel.x}px; top: ${pixel.y}px; translate: -50% -50%`;
    };
    overlay.setMap(map);
    return () => overlay.setMap(null);
  }, [map, lat, lng]);

  // React removes only the outer element, so the inner one is free to move into the map.
  return (
    <div hidden>
      <div ref={holder}>
        <MapMark mark={mark} />
      </div>
    </div>
  );
}
