import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures';
import { useIsWide } from '../../theme/useIsWide';
import { Row, Stack } from '../Stack';
import { SearchBox } from './SearchBox';

type Props = {
  search?: ComponentProps<typeof SearchBox>;
  /** `Chip`s and `ChoiceChip`s. */
  children?: ReactNode;
};

/** A search box over a row of chips that scrolls sideways; one wrapping row when wide. */
export function FilterBar({ search, children }: Props) {
  if (useIsWide()) {
    return (
      <Row gap="small" wrap>
        {search && (
          <View style={styles.wideSearch}>
            <SearchBox {...search} />
          </View>
        )}
        {children}
      </Row>
    );
  }
  return (
    <Stack gap="small">
      {search && <SearchBox {...search} />}
      {children ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.edgeToEdge}
          contentContainerStyle={styles.chips}
        >
          {children}
        </ScrollView>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  wideSearch: { width: 320 },
  edgeToEdge: { flexGrow: 0, marginHorizontal: -space.gutter },
  chips: { gap: space.small, paddingHorizontal: space.gutter },
});
