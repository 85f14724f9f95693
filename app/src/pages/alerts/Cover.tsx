import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { StackedModal } from '../../components/sheet/StackedModal';

type Props = { label: string; onClose?: () => void; children: ReactNode };

/** Fills the screen, and leaves whatever was being done in place underneath. */
export const Cover = Platform.OS === 'web' ? BrowserCover : PhoneCover;

function BrowserCover({ label, onClose, children }: Props) {
  return (
    <StackedModal aria-label={label} onRequestClose={onClose}>
      {/* It takes the focus itself, or a key that is down as it opens would press its first button. */}
      <View tabIndex={-1} style={styles.focusRest}>
        {children}
      </View>
    </StackedModal>
  );
}

/** Not a modal: iOS drops one that is presented while another is coming or going. */
function PhoneCover({ label, onClose, children }: Props) {
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose?.();
      return true;
    });
    return () => back.remove();
  }, [onClose]);
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ focusRest: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 } });
