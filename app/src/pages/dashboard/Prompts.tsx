import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type Glyph } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { Well } from '../../components/Well';
import { height, radius, space } from '../../theme/measures';
import type { Tone } from '../../theme/palette';

interface Prompt {
  title: string;
  detail: string;
  /** Follows the detail, which is cut short to make room for it. */
  note?: string;
  icon: Glyph;
  tone: Tone;
  onPress: () => void;
}

const TWO_ACROSS_FROM_PT = 720;
const THREE_ACROSS_FROM_PT = 1280;

/** Things to do, set close together inside a card so that the tiles under it stay in sight. */
export function Prompts({ prompts }: { prompts: Prompt[] }) {
  const { width } = useWindowDimensions();
  const roomFor = 1 + Number(width >= TWO_ACROSS_FROM_PT) + Number(width >= THREE_ACROSS_FROM_PT);
  const across = Math.min(roomFor, prompts.length);
  return (
    <View style={styles.grid}>
      {prompts.map(({ title, detail, note, icon, tone, onPress }) => (
        <Tappable
          key={title}
          feedback="tint"
          onPress={onPress}
          style={[styles.prompt, { width: `${99.9 / across}%` }]}
        >
          <Well icon={icon} tone={tone} size={36} />
          <Stack gap="none" fill>
            <Text variant="value">{title}</Text>
            <Row gap="tight">
              <Text variant="meta" numberOfLines={note ? 1 : undefined}>
                {detail}
              </Text>
              {note ? (
                <Text variant="meta" style={styles.note}>
                  {note}
                </Text>
              ) : null}
            </Row>
          </Stack>
          <Icon icon={ArrowRight2} size={16} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.small },
  prompt: {
    minHeight: height.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.small,
    borderRadius: radius.card,
  },
  note: { flexShrink: 0 },
});
