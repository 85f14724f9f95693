import { StyleSheet, View } from 'react-native';
import { META_SEPARATOR, metaParts, type Meta } from '../utils/joinMeta';
import { Text } from './Text';

/** Small facts, which wrap between one and the next rather than in the middle of a name or a time. */
export function MetaLine({ meta, linesEach }: { meta: Meta; linesEach?: number }) {
  const parts = metaParts(meta);
  if (parts.length === 0) return null;
  return (
    <View style={styles.line}>
      {parts.map((part, index) => (
        <Text key={index} variant="meta" numberOfLines={linesEach} style={styles.part}>
          {index < parts.length - 1 ? `${part}${META_SEPARATOR}` : part}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  part: { maxWidth: '100%' },
});
