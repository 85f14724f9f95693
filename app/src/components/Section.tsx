import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/measures';
import type { Action } from './Button';
import { TitleRow } from './TitleRow';

type Props = { title: string; action?: Action | false; children?: ReactNode };

/** A label on the page, over a run of cards. */
export function Section({ title, action, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.label}>
        <TitleRow title={title} variant="label" action={action} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.gap, marginTop: space.section - space.gap },
  label: { paddingHorizontal: space.tight, marginBottom: -2 },
});
