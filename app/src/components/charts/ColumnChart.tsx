import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { useFormat } from '../../i18n/useFormat';
import { radius } from '../../theme/measures';
import { typeface } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { Stack } from '../Stack';
import { Legend } from './Legend';

type Props = {
  /** One for each group of columns, along the foot. */
  labels: readonly string[];
  /** A value for each label. Null is "no figure", which is not zero. */
  series: readonly { name: string; values: readonly (number | null)[] }[];
  formatValue?: (value: number) => string;
  /** The value of a full column: the largest, unless given. */
  max?: number;
};

const PLOT_HEIGHT_PT = 108;
const TEXT_ROW_PT = 22;
const MAX_COLUMN_PT = 36;
const COLUMN_GAP_PT = 2;
const LETTER_PT = 7;

const widthOfLongest = (texts: readonly string[]) =>
  LETTER_PT * Math.max(1, ...texts.map(({ length }) => length));

export function ColumnChart({ labels, series, formatValue, max }: Props) {
  const { colors, inks, chartSeries } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);

  const figureOf = (value?: number | null) => (value == null ? '–' : (formatValue ?? format.number)(value));
  const colorOf = (index: number) => chartSeries[index % chartSeries.length] ?? colors.accent;
  const values = series.flatMap((each) => each.values);
  const top = max ?? Math.max(0, ...values.map((value) => value ?? 0));

  const groupWidth = width / labels.length;
  const pitch = Math.min(MAX_COLUMN_PT + COLUMN_GAP_PT, (groupWidth * 0.84) / series.length);
  const columnWidth = Math.max(1, pitch - COLUMN_GAP_PT);
  const figuresFit = widthOfLongest(values.map(figureOf)) < (series.length > 1 ? pitch : groupWidth);
  const labelEvery = Math.ceil((widthOfLongest(labels) + LETTER_PT) / groupWidth);
  const lettering = { fontFamily: typeface.fontFamily, fontSize: 12, textAnchor: 'middle' } as const;

  const inWords = series
    .map(
      (each) =>
        `${each.name}: ${labels.map((label, index) => `${label} ${figureOf(each.values[index])}`).join(', ')}`,
    )
    .join('. ');

  function column(group: number, index: number, value?: number | null) {
    const centre = (group + 0.5) * groupWidth + (index - (series.length - 1) / 2) * pitch;
    const shape = {
      x: centre - columnWidth / 2,
      width: columnWidth,
      rx: Math.min(radius.well, columnWidth / 2),
    };
    const height = value && value > 0 ? Math.max(2, Math.min(1, value / top) * PLOT_HEIGHT_PT) : 0;
    return (
      <G key={index}>
        <Rect {...shape} y={TEXT_ROW_PT} height={PLOT_HEIGHT_PT} fill={colors.field} />
        <Rect {...shape} y={TEXT_ROW_PT + PLOT_HEIGHT_PT - height} height={height} fill={colorOf(index)} />
        {figuresFit && (
          <SvgText {...lettering} x={centre} y={14} fontWeight="700" fill={inks.text}>
            {figureOf(value)}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <Stack gap="small">
      <View
        accessible
        role="img"
        aria-label={inWords}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height="100%">
            {!figuresFit && (
              <SvgText {...lettering} textAnchor="start" y={14} fill={inks.secondary}>
                {figureOf(top)}
              </SvgText>
            )}
            {labels.map((label, group) => (
              <G key={group}>
                {series.map((each, index) => column(group, index, each.values[group]))}
                {group % labelEvery === Math.floor(labelEvery / 2) &&
                  group + labelEvery / 2 <= labels.length - 0.5 && (
                    <SvgText
                      {...lettering}
                      x={(group + 0.5) * groupWidth}
                      y={TEXT_ROW_PT + PLOT_HEIGHT_PT + 17}
                      fill={inks.secondary}
                    >
                      {label}
                    </SvgText>
                  )}
              </G>
            ))}
          </Svg>
        )}
      </View>
      {series.length > 1 && (
        <Legend entries={series.map(({ name }, index) => ({ label: name, color: colorOf(index) }))} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ plot: { height: PLOT_HEIGHT_PT + 2 * TEXT_ROW_PT } });
