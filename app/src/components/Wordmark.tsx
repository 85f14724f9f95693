import { StyleSheet } from 'react-native';
import { useTexts } from '../i18n/useTexts';
import { Mark } from './Mark';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** The mark with the name and tagline, for the screens before sign-in. */
export function Wordmark() {
  const t = useTexts('common');
  return (
    <Row>
      <Mark size={76} />
      <Stack gap="none" fill>
        <Text variant="figure" style={styles.name}>
          {t('appName')}
        </Text>
        <Text variant="overline" color="accent" style={styles.tagline}>
          {t('tagline')}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 34, lineHeight: 42, letterSpacing: -1 },
  tagline: { letterSpacing: 1.1 },
});
