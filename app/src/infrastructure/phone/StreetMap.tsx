import type { Point } from '@keyround/core/values/geo';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { cornersOf } from '../../components/map/extent';
import { MapMark } from '../../components/map/MapMark';
import { sceneOf } from '../../components/map/scene';
import { useFraming } from '../../components/map/useFraming';
import { MARGIN_PX } from '../../components/map/viewport';
import type { StreetMapProps } from '../../components/map/withPlanFallback';
import { useTheme } from '../../theme/useTheme';

const toLatLng = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });
const edgePadding = { top: MARGIN_PX, right: MARGIN_PX, bottom: MARGIN_PX, left: MARGIN_PX };

export function StreetMap(props: StreetMapProps) {
  const theme = useTheme();
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const { extent, place } = useFraming(props);
  const { discs, lines, marks } = sceneOf(props, theme);

  const frame = useEffectEvent(() => {
    if (extent)
      map.current?.fitToCoordinates(Object.values(cornersOf(extent)).map(toLatLng), {
        edgePadding,
        animated: false,
      });
  });
  const framing = JSON.stringify(extent);
  useEffect(() => {
    // Android's map throws if it is framed before it has a size.
    if (isReady && hasSize) frame();
  }, [isReady, hasSize, framing]);

  const onTap = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    place({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      userInterfaceStyle={theme.scheme}
      // A map that is only looked at lets a drag scroll the page.
      scrollEnabled={Boolean(props.onPlace)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={(event) => setHasSize(event.nativeEvent.layout.width > 0)}
      onMapReady={() => setReady(true)}
      onMapLoaded={props.onLoaded}
      onPress={onTap}
      onPoiClick={onTap}
    >
      {discs.map(({ key, centre, radius_m, fill, stroke }) => (
        <Circle
          key={key}
          center={toLatLng(centre)}
          radius={radius_m}
          fillColor={fill}
          strokeColor={stroke}
          strokeWidth={2}
        />
      ))}
      {lines.map(({ key, points, stroke, width, dashed }) => (
        <Polyline
          key={key}
          coordinates={points.map(toLatLng)}
          strokeColor={stroke}
          strokeWidth={width}
          lineDashPattern={dashed ? [8, 8] : undefined}
        />
      ))}
      {marks.map((mark, order) => (
        <Marker key={mark.key} coordinate={toLatLng(mark.at)} anchor={{ x: 0.5, y: 0.5 }} zIndex={order}>
          <MapMark mark={mark} />
        </Marker>
      ))}
    </MapView>
  );
}
