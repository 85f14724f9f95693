import { pointAt } from '@keyround/app/src/components/map/projection';
import { metresBetween, type Point } from '@keyround/core/values/geo';
import { useState } from 'react';
import { pointOf, type Controls } from '../controls';
import { useSetting } from '../setting';
import { Entry, Group, Option, Options } from './parts';

const AWAY_M = 300;

export function PositionOptions({ controls }: { controls: Controls }) {
  const { places, labels } = useSetting(controls.surroundings);
  const point = useSetting(controls.point);
  const [showsCheckpoints, setShowsCheckpoints] = useState(false);
  const [nearest] = point
    ? [...places].sort((a, b) => metresBetween(a, point) - metresBetween(b, point))
    : [];

  function moveTo({ lat, lng }: Point) {
    controls.point.set({ lat, lng });
    if (controls.reception.get() === 'real') controls.reception.set('good');
  }

  function moveToTyped(text: string) {
    const [lat = NaN, lng = NaN] = text.match(/-?\d+(\.\d+)?/g)?.map(Number) ?? [];
    if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) moveTo({ lat, lng });
  }

  const option = (key: string | number, name: string, to: Point | null) =>
    to && (
      <Option
        key={key}
        label={name}
        chosen={point !== null && metresBetween(point, to) < 1}
        onPress={() => moveTo(to)}
      />
    );

  return (
    <>
      <Group title={point ? `Position ${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}` : 'Position'}>
        {places.map((place, index) => option(index, place.name, place))}
        {nearest &&
          option('away', `${AWAY_M} m away`, pointAt(nearest, { east: 0.8 * AWAY_M, north: 0.6 * AWAY_M }))}
        {showsCheckpoints ? (
          labels.map((label) => label.method === 'qr' && option(label.value, label.name, pointOf(label)))
        ) : (
          <Option label="A checkpoint…" onPress={() => setShowsCheckpoints(true)} />
        )}
        <Entry label="Latitude, longitude" onChange={moveToTyped} />
      </Group>
      <Group title="GPS">
        <Options
          setting={controls.reception}
          labels={{
            good: 'Good',
            poor: 'Poor accuracy',
            mocked: 'Mocked',
            unavailable: 'No fix',
            denied: 'Denied',
            real: 'My real position',
          }}
        />
      </Group>
    </>
  );
}
