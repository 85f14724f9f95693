import type { Scene } from '@keyround/app/src/components/map/scene';

/** Google has no dashed stroke: a dash is a symbol repeated along an invisible line. */
const dashes = {
  strokeOpacity: 0,
  icons: [{ icon: { path: 'M0,-1 0,1', strokeOpacity: 1, scale: 2 }, repeat: '10px' }],
};

/** Draws a scene's circles and lines. Returns the way to remove them. */
export function drawShapes(map: google.maps.Map, { discs, lines }: Scene) {
  // A clickable shape would swallow a tap inside the fence.
  const shared = { map, clickable: false };
  const shapes = [
    ...discs.map(
      ({ centre, radius_m, fill, stroke }) =>
        new google.maps.Circle({
          ...shared,
          center: centre,
          radius: radius_m,
          fillColor: fill,
          fillOpacity: 1,
          strokeColor: stroke,
          strokeWeight: 2,
        }),
    ),
    ...lines.map(
      ({ points, stroke, width, dashed }) =>
        new google.maps.Polyline({
          ...shared,
          path: [...points],
          strokeColor: stroke,
          strokeWeight: width,
          ...(dashed && dashes),
        }),
    ),
  ];
  return () => shapes.forEach((shape) => shape.setMap(null));
}
