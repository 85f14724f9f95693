import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { MapProps } from '../../domain/map';
import { useTexts } from '../../i18n/useTexts';
import { radius, space } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { PlanDrawing } from './PlanDrawing';
import { useFraming } from './useFraming';
import { fitViewport, toPoint, zoomExtent } from './viewport';

const TAP_SLOP_PX = 10;

/** A map drawn to scale with no streets, which needs neither a key nor a network. Screens use `device.Map`. */
export function Plan(props: MapProps) {
  const { accessibilityLabel, height, onPlace } = props;
  const styles = useStyles();
  const t = useTexts('device');
  const [width, setWidth] = useState(0);
  const touchedAt = useRef({ pageX: 0, pageY: 0 });
  const { extent, placed, show, place } = useFraming(props);
  const view = extent && width > 0 ? fitViewport(extent, { width, height }) : null;
  const [closer = null, farther = null] = [2, 0.5].map(
    (factor) => extent && zoomExtent(extent, factor, placed),
  );

  function onTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    touchedAt.current = { pageX, pageY };
  }

  function onRelease({ nativeEvent: { pageX, pageY, locationX, locationY } }: GestureResponderEvent) {
    const travel = Math.hypot(pageX - touchedAt.current.pageX, pageY - touchedAt.current.pageY);
    if (view && travel < TAP_SLOP_PX) place(toPoint(view, { x: locationX, y: locationY }));
  }

  return (
    <View style={[styles.frame, { height }]} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {extent ? (
        <View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          style={[styles.ground, onPlace && styles.placeable]}
          onStartShouldSetResponder={() => Boolean(onPlace)}
          onResponderGrant={onTouch}
          onResponderRelease={onRelease}
        >
          {view && <PlanDrawing content={props} view={view} />}
        </View>
      ) : (
        <View style={styles.empty}>
          <Icon icon={Location} size={28} />
          <Text variant="meta" align="center">
            {t(onPlace ? 'map.unplaced' : 'map.empty')}
          </Text>
        </View>
      )}
      {extent && onPlace && (
        <View style={styles.zoom}>
          <RoundButton icon={Add} label={t('map.zoomIn')} disabled={!closer} onPress={() => show(closer)} />
          <RoundButton
            icon={Minus}
            label={t('map.zoomOut')}
            disabled={!farther}
            onPress={() => show(farther)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignSelf: 'stretch',
    borderRadius: radius.well,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  ground: { flex: 1 },
  placeable: { cursor: 'pointer' },
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    padding: space.section,
  },
  zoom: { position: 'absolute', right: space.small, bottom: space.small, gap: space.small },
}));
