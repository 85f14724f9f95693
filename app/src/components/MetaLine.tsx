import { StyleSheet, View } from 'react-native';
import { unlayered } from '../theme/browserOnly';
import { joinMeta, META_SEPARATOR, metaParts, type Meta } from '../utils/joinMeta';
import { Text } from './Text';

/** A longer one wraps anyway, so the whole line runs on as a sentence. */
const LONGEST_FACT_LETTERS = 26;

/** Small facts, which wrap between one and the next rather than in the middle of a name or a time. */
export function MetaLine({ meta, linesEach }: { meta: Meta; linesEach?: number }) {
  const facts = metaParts(meta);
  const parts = facts.some(({ length }) => length > LONGEST_FACT_LETTERS) ? [joinMeta(meta)] : facts;
  if (parts.length === 0) return null;
  return (
    <View style={styles.line}>
      {parts.map((part, index) => (
        <Text
          key={index}
          variant="meta"
          numberOfLines={parts === facts ? undefined : linesEach}
          style={styles.part}
        >
          {index < parts.length - 1 ? `${part}${META_SEPARATOR}` : part}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  part: unlayered,
});
