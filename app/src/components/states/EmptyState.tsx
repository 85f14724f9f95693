import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures';
import type { Tone } from '../../theme/palette';
import { Button, type Action } from '../Button';
import type { Glyph } from '../Icon';
import { Text } from '../Text';
import { Well } from '../Well';

export type EmptyStateProps = {
  icon: Glyph;
  title: string;
  message?: string;
  tone?: Tone;
  /** "Create first …", for the roles that may. */
  action?: Action | false;
  otherAction?: Action | false;
};

export function EmptyState({ icon, title, message, tone, action, otherAction }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <Well icon={icon} tone={tone} size={64} />
      <View style={styles.words}>
        <Text variant="cardTitle" heading={2} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <View style={styles.actions}>
          <Button {...action} compact />
          {otherAction && <Button {...otherAction} variant="quiet" compact />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.inset, paddingHorizontal: space.inset, paddingVertical: 40 },
  actions: { maxWidth: '100%', gap: space.small },
  words: { width: '100%', maxWidth: 360, gap: space.tight },
});
