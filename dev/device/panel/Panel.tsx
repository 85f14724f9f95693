import { Tappable } from '@keyround/app/src/components/Tappable';
import { Text } from '@keyround/app/src/components/Text';
import { height, radius, space } from '@keyround/app/src/theme/measures';
import { ThemeProvider } from '@keyround/app/src/theme/ThemeProvider';
import { palettes } from '@keyround/app/src/theme/palette';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import type { Controls } from '../controls';
import { useSetting } from '../setting';
import { LabelOptions } from './LabelOptions';
import { Group, Option, Options } from './parts';
import { PositionOptions } from './PositionOptions';

type Props = { controls: Controls; place: 'edge' | 'scanner' };

/** Folded away, it is a tab in the page's gutter or a button over the scanner. */
export function Panel({ controls, place }: Props) {
  const [isOpen, setOpen] = useState(false);
  const serverAnswers = useSetting(controls.serverAnswers);
  const close = () => setOpen(false);

  function open() {
    setOpen(true);
    void controls.lookAround();
  }

  return (
    <ThemeProvider preference="dark">
      <Tappable
        aria-label={place === 'edge' ? 'Dev panel' : undefined}
        onPress={open}
        hitSlop={space.small}
        style={[styles.opener, styles[place]]}
      >
        <Text variant={place === 'edge' ? 'pill' : 'label'} color="onMain" align="center">
          {place === 'edge' ? 'D\nE\nV' : 'Dev: pick a label'}
        </Text>
      </Tappable>
      {isOpen && (
        <Modal transparent onRequestClose={close}>
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
          <View style={styles.card}>
            <View style={styles.heading}>
              <Text variant="cardTitle" heading={2} fill>
                Dev panel
              </Text>
              <Option label="Close" onPress={close} />
            </View>
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {!serverAnswers && (
                <Text color="warning">
                  The dev server is not answering, so sites and labels may be missing.
                </Text>
              )}
              <LabelOptions controls={controls} onPicked={close} />
              <PositionOptions controls={controls} />
              <Group title="Camera, when next opened">
                <Options
                  setting={controls.camera}
                  labels={{ real: 'Real', standIn: 'Stand-in picture', denied: 'Denied' }}
                />
              </Group>
            </ScrollView>
          </View>
        </Modal>
      )}
    </ThemeProvider>
  );
}

const { colors } = palettes.dark;

const styles = StyleSheet.create({
  opener: { position: 'absolute', zIndex: 10, justifyContent: 'center', backgroundColor: colors.main },
  edge: { right: 0, top: '44%', width: 16, height: 60, borderTopLeftRadius: 8, borderBottomLeftRadius: 8 },
  scanner: {
    top: '50%',
    left: '50%',
    width: 150,
    height: height.touch,
    marginLeft: -75,
    marginTop: -height.touch / 2,
    borderRadius: radius.round,
  },
  card: {
    position: 'absolute',
    right: space.small,
    top: '12%',
    width: 350,
    maxWidth: '95%',
    maxHeight: '76%',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  heading: { flexDirection: 'row', alignItems: 'center', padding: space.inset },
  content: { gap: space.inset, padding: space.inset, paddingTop: 2 },
});
