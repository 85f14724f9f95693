import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '../../components/RoundButton';
import { ForemostControl, ModalRoot } from '../../components/sheet/foremost';
import { StackedModal } from '../../components/sheet/StackedModal';
import { Text } from '../../components/Text';
import { ConfirmHost } from '../../feedback/confirm';
import { useTexts } from '../../i18n/useTexts';
import { AlwaysDark } from '../../theme/AlwaysDark';
import { space } from '../../theme/measures';
import { palettes } from '../../theme/palette';

type Props = {
  title: string;
  onClose: () => void;
  actions?: ReactNode;
  controls?: ReactNode;
  children: ReactNode;
};

/** The whole screen, dark, for the camera or one photo. */
export function Darkroom({ title, onClose, actions, controls, children }: Props) {
  const t = useTexts('common');
  const insets = useSafeAreaInsets();
  return (
    <StackedModal aria-label={title} onRequestClose={onClose}>
      <ModalRoot>
        <AlwaysDark>
          <View style={[styles.room, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <View style={styles.bar}>
              <Text variant="cardTitle" heading={2} fill>
                {title}
              </Text>
              {actions}
              <RoundButton icon={CloseCircle} label={t('close')} onPress={onClose} />
              <ForemostControl />
            </View>
            <View style={styles.stage}>{children}</View>
            <View style={[styles.bar, styles.controls]}>{controls}</View>
          </View>
          <ConfirmHost />
        </AlwaysDark>
      </ModalRoot>
    </StackedModal>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: palettes.dark.colors.page },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.small, padding: space.inset },
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  controls: { justifyContent: 'center', gap: space.section },
});
