import type { SpanUnit } from '@keyround/core/dashboard/spans';
import type { DateRange } from '@keyround/core/values/dateRange';
import { useState, type ComponentProps } from 'react';
import type { Action } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { rangeInWords } from '../../../components/period/periods';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TitleRow } from '../../../components/TitleRow';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { joinMeta } from '../../../utils/joinMeta';

type Props = Omit<ComponentProps<typeof ColumnChart>, 'labels'> & {
  title: string;
  /** The whole period in one sentence. False where it has no figures. */
  summary?: string | false;
  unit: SpanUnit;
  spans: DateRange[];
  /** In place of the switch between chart and figures. */
  action?: Action;
};

export const sumOver = <Span,>(spans: Span[], figureOf: (span: Span) => number) =>
  spans.reduce((sum, span) => sum + figureOf(span), 0);

/** A chart that can also be read as text. */
export function TrendCard({ title, summary, unit, spans, action, ...chart }: Props) {
  const t = useTexts('dashboard');
  const format = useFormat();
  const [asText, setAsText] = useState(false);
  const { series, formatValue = format.number } = chart;
  const toggle = { label: t(asText ? 'showChart' : 'showFigures'), onPress: () => setAsText(!asText) };
  const figuresAt = (index: number) =>
    series.map(({ name, values }) => {
      const value = values[index];
      return `${series.length > 1 ? `${name} ` : ''}${value == null ? '–' : formatValue(value)}`;
    });

  return (
    <Card tile>
      <Stack gap="none">
        <TitleRow title={title} variant="strong" action={action ?? (summary !== false && toggle)} />
        {summary !== undefined && <Text variant="meta">{summary || t('noFigures')}</Text>}
      </Stack>
      {summary !== false && !asText && (
        <ColumnChart
          {...chart}
          labels={spans.map(({ from }) => format.date(from, unit === 'month' ? 'shortMonth' : 'short'))}
        />
      )}
      {summary !== false && asText && (
        <Stack gap="small">
          {spans.map((span, index) => (
            <Row key={span.from} justify="space-between">
              <Text variant="meta">{rangeInWords(format, span)}</Text>
              <Text variant="value" align="right" evenDigits>
                {joinMeta(figuresAt(index))}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
    </Card>
  );
}
