import { StyleSheet, View } from 'react-native';
import { space } from '../theme/measures';
import { useLargeText } from '../theme/useLargeText';
import { Button, type Action } from './Button';

/** A link at the end of a line of text. It keeps its full touch target without making the line taller. */
export function InlineLink(action: Action) {
  const isLargeText = useLargeText();
  return (
    <View style={[styles.link, isLargeText && styles.roomy]}>
      <Button {...action} variant="link" />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: '60%', marginVertical: -13, marginRight: -space.small },
  roomy: { maxWidth: '75%' },
});
