import type { Point } from '@keyround/core/values/geo';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import { Button } from '../../components/Button';
import { TypedField } from '../../components/form/TypedField';
import { useField } from '../../components/form/useField';
import type { Draft, SubmitForm } from '../../components/form/useSubmitForm';
import { useDevice } from '../../domain/device';
import type { LocationFailure } from '../../domain/location';
import type { MapProps } from '../../domain/map';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { readCoordinates, writeCoordinates } from './coordinates';

type Props<Values extends Draft<Point>> = {
  form: SubmitForm<Values>;
  mapLabel: string;
  /** What the map shows for the place chosen so far. */
  draw: (point: Point | undefined) => Pick<MapProps, 'fence' | 'pins'>;
};

const MAP_HEIGHT_PT = 280;

/** A form's `lat` and `lng`, set by a tap on the map, by the device's position or by pasted coordinates. */
export function PlaceField<Values extends Draft<Point>>({ form, mapLabel, draw }: Props<Values>) {
  const t = useTexts('sites');
  const { Map, location } = useDevice();
  const lat = useField(form, 'lat' as FieldPath<Values>);
  const lng = useField(form, 'lng' as FieldPath<Values>);
  const [typed, setTyped] = useState<string>();
  const [locating, setLocating] = useState(false);
  const point =
    typeof lat.value === 'number' && typeof lng.value === 'number'
      ? { lat: lat.value, lng: lng.value }
      : undefined;

  function place(at: Point | null, text?: string) {
    setTyped(text);
    setLocating(false);
    lng.onChange(at?.lng ?? null);
    lat.onChange(at?.lat ?? null);
  }

  const onFix = useEffectEvent((fix: Point) => place(fix));
  const onFailure = useEffectEvent((reason: LocationFailure) => {
    setLocating(false);
    toast.warning(t(`position.${reason}`));
  });
  useEffect(() => (locating ? location.watch(onFix, onFailure) : undefined), [locating, location]);

  return (
    <>
      <Map accessibilityLabel={mapLabel} height={MAP_HEIGHT_PT} onPlace={place} {...draw(point)} />
      <TypedField
        form={form}
        field={{ ...lat, error: lat.error && typed ? t('coordinates.unreadable') : lat.error }}
        label={t('coordinates')}
        hint={t(point ? 'coordinates.hint' : 'coordinates.firstHint')}
        autoCorrect={false}
        value={typed ?? (point ? writeCoordinates(point) : '')}
        onChangeText={(text) => place(readCoordinates(text), text)}
      />
      <Button
        variant="link"
        icon={Gps}
        label={t('useMyPosition')}
        busy={locating}
        onPress={() => setLocating(true)}
      />
    </>
  );
}
