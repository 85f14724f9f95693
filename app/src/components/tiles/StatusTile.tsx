import type { Tone } from '../../theme/palette';
import { IN_COLUMN_SCALE } from '../../theme/useLargeText';
import { Card } from '../Card';
import type { Glyph } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Well } from '../Well';

type Props = {
  icon: Glyph;
  value: string | number;
  label: string;
  /** A second figure, in the tile's tone: "3 overdue". */
  note?: string | false;
  tone?: Tone;
  onPress?: () => void;
};

export function StatusTile({ icon, value, label, note, tone = 'accent', onPress }: Props) {
  return (
    <Card tile onPress={onPress}>
      <Well icon={icon} tone={tone} size={36} />
      <Stack gap="none">
        <Text variant="figure">{value}</Text>
        <Text maxFontSizeMultiplier={IN_COLUMN_SCALE} variant="value">
          {label}
        </Text>
        {note ? (
          <Text maxFontSizeMultiplier={IN_COLUMN_SCALE} variant="meta" color={tone}>
            {note}
          </Text>
        ) : null}
      </Stack>
    </Card>
  );
}
