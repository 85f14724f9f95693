import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import type { Tone } from '../../theme/palette';
import { Card } from '../Card';
import { Ring } from '../charts/Ring';
import { Stack } from '../Stack';
import { Text } from '../Text';

type Props = {
  label: string;
  part: number;
  whole: number;
  /** Shown when the whole is zero, which is not 0%: "Nothing due". */
  emptyNote: string;
  tone?: Tone;
  onPress?: () => void;
};

/** A percentage with the two counts behind it. */
export function RingTile({ label, part, whole, emptyNote, tone, onPress }: Props) {
  const t = useTexts('common');
  const format = useFormat();
  const share = whole > 0 ? part / whole : 0;
  const figure = whole > 0 ? format.percent(share) : '–';
  return (
    <Card tile onPress={onPress}>
      <Stack gap="small" align="center">
        <Ring share={share} tone={tone} label={figure}>
          <Text variant="cardTitle" maxFontSizeMultiplier={1.2}>
            {figure}
          </Text>
        </Ring>
        <Stack gap="none">
          <Text variant="value" align="center">
            {label}
          </Text>
          <Text variant="meta" align="center">
            {whole > 0
              ? t('partOfWhole', { part: format.number(part), whole: format.number(whole) })
              : emptyNote}
          </Text>
        </Stack>
      </Stack>
    </Card>
  );
}
