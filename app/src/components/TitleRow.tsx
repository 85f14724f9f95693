import { StyleSheet, View } from 'react-native';
import { space } from '../theme/measures';
import type { TextVariant } from '../theme/typography';
import { Button, type Action } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

type Props = { title: string; variant: TextVariant; action?: Action | false };

/** The heading of a card or section, with a link at its right. */
export function TitleRow({ title, variant, action }: Props) {
  return (
    <Row>
      <Text variant={variant} heading={2} fill>
        {title}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="link" />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The link keeps its full touch target without making the row taller than its text.
  action: { maxWidth: '60%', marginVertical: -space.gap, marginRight: -space.small },
});
