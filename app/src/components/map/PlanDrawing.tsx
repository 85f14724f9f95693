import { View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import { useFormat } from '../../i18n/useFormat';
import { space } from '../../theme/measures';
import { makeStyles, useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import type { MapContent } from './extent';
import { MapMark, MARK_BOX_PX } from './MapMark';
import { sceneOf } from './scene';
import { scaleBarOf, toPixel, type Viewport } from './viewport';

type Props = { content: MapContent; view: Viewport };

/** Squares as wide as the scale bar, lined up with its left end. */
function gridPath({ width, height }: Viewport, step: number) {
  let path = '';
  for (let x = space.inset; x < width; x += step) path += `M${Math.round(x) + 0.5} 0V${height}`;
  for (let y = height - space.inset; y > 0; y -= step) path += `M0 ${Math.round(y) - 0.5}H${width}`;
  return path;
}

export function PlanDrawing({ content, view }: Props) {
  const styles = useStyles();
  const theme = useTheme();
  const format = useFormat();
  const { discs, lines, marks } = sceneOf(content, theme);
  const scale = scaleBarOf(view);

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={view.width} height={view.height}>
        <Path d={gridPath(view, scale.pixels)} stroke={theme.colors.hairline} opacity={0.55} />
        {discs.map(({ key, centre, radius_m, fill, stroke }) => {
          const { x, y } = toPixel(view, centre);
          return (
            <Circle
              key={key}
              cx={x}
              cy={y}
              r={radius_m / view.metresPerPixel}
              fill={fill}
              stroke={stroke}
              strokeWidth={1.5}
            />
          );
        })}
        {lines.map(({ key, points, stroke, width, dashed }) => (
          <Polyline
            key={key}
            points={points
              .map((point) => toPixel(view, point))
              .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
              .join(' ')}
            fill="none"
            stroke={stroke}
            strokeWidth={width}
            strokeLinejoin="round"
            strokeDasharray={dashed ? '4 5' : undefined}
          />
        ))}
      </Svg>
      <View style={[styles.scale, { width: scale.pixels }]} />
      <Text variant="pill" color="secondary" style={styles.scaleLabel}>
        {format.metres(scale.metres)}
      </Text>
      {marks.map((mark) => {
        const { x, y } = toPixel(view, mark.at);
        return (
          <View key={mark.key} style={[styles.mark, { left: x, top: y }]}>
            <MapMark mark={mark} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ inks }) => ({
  // A touch is measured from the corner of the view that it lands on, which must be the plan itself.
  drawing: { pointerEvents: 'none', userSelect: 'none' },
  mark: { position: 'absolute', margin: -MARK_BOX_PX / 2 },
  scale: {
    position: 'absolute',
    left: space.inset,
    bottom: space.inset,
    height: 2,
    backgroundColor: inks.secondary,
  },
  scaleLabel: { position: 'absolute', left: space.inset, bottom: space.inset + space.tight },
}));
