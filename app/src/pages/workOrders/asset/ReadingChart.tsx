import type { ReadingSeries } from '@keyround/core/workOrders/records';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useSites } from '../../../services/sites';
import { useTheme } from '../../../theme/useTheme';
import { joinMeta } from '../../../utils/joinMeta';
import { useLimitsText } from '../checklist/useLimitsText';

type Props = { series: ReadingSeries; siteId: string };

const HEIGHT_PT = 84;
const MARGIN_PT = 8;

/** Maps the values' range onto `from`–`to`. Values that are all the same land in the middle. */
function scaleOf(values: number[], from: number, to: number) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return (value: number) => from + (to - from) * (most === least ? 0.5 : (value - least) / (most - least));
}

/** One reading over time, drawn over the band between its limits. */
export function ReadingChart({ series, siteId }: Props) {
  const t = useTexts('checklists');
  const format = useFormat();
  const limits = useLimitsText()(series);
  const timeZone = useSites().zoneOf(siteId);
  const { colors, fills, washes } = useTheme();
  const [width, setWidth] = useState(0);
  const { label, unit, min, max, readings } = series;
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last) return null;

  const figure = (value: string) => `${format.number(value)} ${unit}`.trim();
  const levels = [min, max, ...readings.map(({ value }) => value)].filter((level) => level !== null);
  const x = scaleOf(
    readings.map(({ at }) => Date.parse(at)),
    MARGIN_PT,
    width - MARGIN_PT,
  );
  const y = scaleOf(levels.map(Number), HEIGHT_PT - MARGIN_PT, MARGIN_PT);
  const points = readings.map((reading) => ({
    ...reading,
    cx: x(Date.parse(reading.at)),
    cy: y(Number(reading.value)),
  }));
  const [top, bottom] = [max === null ? 0 : y(Number(max)), min === null ? HEIGHT_PT : y(Number(min))];
  const inWords = readings.map(({ at, value }) => `${format.dateOf(at, timeZone, 'short')} ${figure(value)}`);

  return (
    <Stack gap="tight">
      <Row>
        <Stack gap="none" fill>
          <Text variant="row">{label}</Text>
          <Text variant="meta">
            {joinMeta([limits, readings.length === 1 && format.dayOf(last.at, timeZone)])}
          </Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant="cardTitle" color={last.within_limits ? 'text' : 'danger'} evenDigits>
            {figure(last.value)}
          </Text>
          {!last.within_limits && (
            <Text variant="meta" color="danger">
              {t('followUp.needed.reading')}
            </Text>
          )}
        </Stack>
      </Row>
      {readings.length > 1 && (
        <>
          <View
            accessible
            role="img"
            aria-label={`${label}: ${inWords.join(', ')}`}
            style={styles.plot}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            {width > 0 && (
              <Svg width={width} height={HEIGHT_PT}>
                {limits ? (
                  <Rect y={top} width={width} height={bottom - top} rx={6} fill={washes.good} />
                ) : null}
                <Polyline
                  points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
                  fill="none"
                  stroke={fills.accent}
                  strokeWidth={2}
                  strokeLinejoin="round"
                />
                {points.map(({ cx, cy, within_limits }, index) => (
                  <Circle
                    key={index}
                    cx={cx}
                    cy={cy}
                    r={within_limits ? 4 : 6}
                    fill={within_limits ? fills.accent : fills.danger}
                    stroke={colors.card}
                    strokeWidth={1.5}
                  />
                ))}
              </Svg>
            )}
          </View>
          <Row justify="space-between">
            <Text variant="meta">{format.dateOf(first.at, timeZone)}</Text>
            <Text variant="meta">{format.dateOf(last.at, timeZone)}</Text>
          </Row>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT_PT } });
